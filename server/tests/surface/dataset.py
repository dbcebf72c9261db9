"""One record of every kind around the member `owner`, and a member for each role that may or may not reach them."""

from ortak.catalogue.saved_products import save_product
from ortak.connections.services import invite_member
from ortak.database import commit
from ortak.deletion.services import delete_account
from ortak.media.models import Media
from ortak.moderation.suspensions import suspend_member
from ortak.organisations.joining import request_membership
from ortak.organisations.membership import add_member
from ortak.rates.tasks import refresh_rates
from ortak.reports.services import create_report
from ortak.trade.request_services import set_request_dismissed
from tests.calls.factories import Device
from tests.companies.factories import create_admin, create_invitation
from tests.connections.factories import create_connection
from tests.experts.factories import create_application, create_expert
from tests.feed.factories import create_post, create_story
from tests.messaging.factories import create_message
from tests.organisations.factories import create_organisation
from tests.support.client import run_isolated
from tests.support.factories import create_block, create_company, create_media, create_product, create_user
from tests.support.files import build_image, upload_file
from tests.trade.factories import create_offer, create_request, create_supplier
from tests.verification.factories import create_approved_case, create_case

ROLES = ("owner", "colleague", "party", "applicant", "stranger", "blocked", "suspended", "deleted", "moderator")
OWNER_UPLOADS = ("product_photo", "request_attachment", "verification_document", "certificate", "post_photo")


class Dataset:
    """`ids` holds each record's id by name, and `kinds` its model's name. `clients` has one device per role."""

    def __init__(self, sign_in):
        self.ids, self.kinds = {}, {}
        members = self._create_members()
        self.clients = {role: sign_in(members[role]) for role in ROLES}
        self._create_showcase(**members)
        self._create_trade(**members)
        self._create_network(**members)
        self._create_conversations(sign_in, **members)
        self._create_cases(**members)
        create_block(members["owner"], members["blocked"])
        suspend_member(members["moderator"], members["suspended"].id, reason="Spam")
        delete_account(members["deleted"])
        run_isolated(refresh_rates)
        commit()

    def _add(self, name, record):
        self.ids[name], self.kinds[name] = str(record.id), type(record).__name__
        return record

    def _create_members(self):
        self.company = self._add("company", create_company(description="Denim for export"))
        members = {
            "owner": create_user(self.company, name="Leyla Aliyeva", email="owner@example.com", phone="+905320000001"),
            "colleague": create_user(self.company, "member"),
            # An admin of a matched supplier, who has made an offer and is connected to the owner.
            "party": create_supplier(),
            # Has no company, and an invitation from the owner to connect and to join the team.
            "applicant": create_user(),
            "stranger": create_admin(sectors=["food"]),
            # An admin of another matched supplier, whom the owner has blocked.
            "blocked": create_supplier(),
            # These two were admins of the owner's company and organisation, and still hold their tokens.
            "suspended": create_user(self.company),
            "deleted": create_user(self.company),
            "moderator": create_user(is_moderator=True),
            "bystander": create_user(),
            "newcomer": create_user(name=None, country=None, city=None, sectors=[]),
        }
        members["party"].name = "Kerem Demir"
        return {name: self._add(name, member) for name, member in members.items()}

    def _create_showcase(self, owner, party, applicant, **_others):
        product = self._add("product", create_product(self.company))
        save_product(party, product.id)
        self._add("hidden_product", create_product(self.company, title="Unreleased fabric", status="hidden"))
        self._add("team_invitation", create_invitation(owner, applicant))
        for purpose in OWNER_UPLOADS:
            self._add(purpose, create_media(owner, purpose))
        self._add("avatar", Media(id=upload_file(self.clients["owner"], "avatar", build_image()).json["id"]))

    def _create_trade(self, owner, party, **_others):
        request = self._add("request", create_request(owner, title="Matched request"))
        offer = self._add("offer", create_offer(request, party, note="Confidential terms"))
        self._add("revision", offer.revisions[0])
        self._add("unanswered_request", create_request(owner))
        self._add("draft", create_request(owner, title="Unpublished request", publish=False))
        set_request_dismissed(party, self._add("dismissed_request", create_request(owner)).id, is_dismissed=True)
        self.clients["owner"].post(f"/requests/{self._add('closed_request', create_request(owner)).id}/close")

    def _create_network(self, owner, colleague, party, applicant, suspended, deleted, **_others):
        create_connection(owner, party)
        invite_member(owner, applicant.id)
        create_expert(owner)
        organisation = self._add("organisation", create_organisation(owner))
        for member, role in ((colleague, "member"), (suspended, "admin"), (deleted, "admin")):
            add_member(organisation, member.id, role)
        request_membership(applicant, organisation.id)
        self._add("chamber", create_organisation(owner, kind="chamber", name="Unlisted chamber"))
        self._add("post", create_post(owner))
        self._add("story", create_story(owner))
        self._add("members_post", create_post(owner, text="For members only", organisation_id=organisation.id))

    def _create_conversations(self, sign_in, owner, colleague, party, applicant, bystander, **_others):
        self._add("message", create_message(party, owner, "Private message"))
        create_connection(colleague, bystander)
        create_connection(applicant, bystander)
        devices = [Device(self.clients["party"], party), Device(self.clients["owner"], owner)]
        devices += [Device(self.clients["applicant"], applicant), Device(sign_in(bystander), bystander)]
        self.ids["ringing_call"] = devices[0].place_call(devices[1])["id"]
        self.ids["active_call"] = devices[3].send("accept", devices[2].place_call(devices[3]))["data"]["call"]["id"]
        self.kinds |= {"ringing_call": "Call", "active_call": "Call"}
        for device in devices:
            device.socket.disconnect()

    def _create_cases(self, owner, party, applicant, stranger, **_others):
        create_case(owner, tax_number="TAX1234567")
        self._add("verified_company", create_approved_case(stranger).company)
        create_application(applicant)
        post_id = int(self.ids["post"])
        report = create_report(party, target_type="post", target_id=post_id, reason="spam", comment="Report comment")
        self._add("report_case", report.case)
