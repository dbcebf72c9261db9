"""A member who has used every feature. Each text that the purge must remove contains MARKER."""

from dataclasses import dataclass

from ortak.catalogue.saved_products import save_product
from ortak.companies.models import Company
from ortak.database import commit, get_record
from ortak.feed.stories import mark_story_seen
from ortak.moderation.applications import decide_application
from ortak.moderation.report_decisions import decide_report_case
from ortak.organisations.joining import request_membership
from ortak.products.services import update_product
from ortak.reports.services import create_report
from ortak.translation.services import translate_for_reader
from ortak.users.models import User
from ortak.users.services import update_account
from ortak.verification.services import submit_verification
from tests.calls.factories import Device
from tests.companies.factories import create_invitation
from tests.connections.factories import create_connection
from tests.experts.factories import create_application
from tests.feed.factories import create_post, create_story
from tests.messaging.factories import create_message
from tests.organisations.factories import create_organisation, create_organisation_member
from tests.support.factories import create_block, create_company, create_product, create_user
from tests.support.files import build_image, upload_file
from tests.trade.factories import create_buyer, create_offer, create_request, create_revision, create_supplier

MARKER = "qarabulut"
PHONE = "+905320000000"


@dataclass
class History:
    member: User
    company_id: int
    peer: User
    offer_id: int
    # Media ids, by what decides whether they stay.
    company_file_ids: set[str]
    record_file_ids: set[str]


class HistoryBuilder:
    def __init__(self, sign_in, company_text):
        """`company_text` goes into the showcase, the products and the requests that have no offer."""
        self.sign_in = sign_in
        self.company_text = company_text
        self.company = create_company(description=company_text)
        self.member = create_user(self.company, email=f"{MARKER}@example.com", phone=PHONE, is_moderator=True)
        self.peer = create_buyer(language="ru")
        self.company_file_ids = set()
        self.record_file_ids = set()

    def build(self):
        self._fill_card()
        self._fill_company()
        offer = self._negotiate()
        self._join_network()
        self._send_messages()
        self._publish_posts()
        self._moderate()
        commit()
        return History(self.member, self.company.id, self.peer, offer.id, self.company_file_ids, self.record_file_ids)

    def _upload(self, purpose, file_ids=None, uploader=None):
        file_name = f"{MARKER}.jpg" if file_ids is None else "file.jpg"
        media_id = upload_file(self.sign_in(uploader or self.member), purpose, build_image(), file_name).json["id"]
        if file_ids is not None:
            file_ids.add(media_id)
        return media_id

    def _report(self, target_type, target_id):
        return create_report(self.peer, target_type=target_type, target_id=target_id, reason="spam")

    def _fill_card(self):
        card = {"name": f"Elif {MARKER}", "title": MARKER, "city": MARKER, "lat": 40.18, "lng": 29.06}
        update_account(self.member, {**card, "photo_id": self._upload("avatar")})
        self._report("member", self.member.id)
        self._upload("message_file")

    def _fill_company(self):
        self.product = create_product(self.company, title=self.company_text)
        photo_ids = [self._upload("product_photo", self.company_file_ids)]
        update_product(self.member, self.product.id, {"photo_ids": photo_ids})
        document_ids = [self._upload("verification_document", self.company_file_ids)]
        submit_verification(self.member, self.company.id, tax_number="1234567890", document_ids=document_ids)
        create_invitation(self.member, create_user())
        self._report("product", self.product.id)
        for source_type, source_id in (("product", self.product.id), ("company", self.company.id)):
            translate_for_reader(self.peer, source_type, source_id, "ru")

    def _negotiate(self):
        supplier = create_supplier()
        attachment_ids = [self._upload("request_attachment", self.record_file_ids)]
        answered_offer = create_offer(create_request(self.member, attachmentIds=attachment_ids), supplier)
        create_revision(answered_offer, self.member, note="Our last price.")
        self.sign_in(self.member).post(f"/offers/{answered_offer.id}/reject")
        attachment_ids = [self._upload("request_attachment", self.company_file_ids)]
        create_request(self.member, title=self.company_text, attachmentIds=attachment_ids)
        create_request(self.member, title=self.company_text, publish=False)
        save_product(self.member, create_product(get_record(Company, supplier.company_id)).id)
        return create_offer(create_request(self.peer), self.member, note="Samples ship on Monday.")

    def _join_network(self):
        create_connection(self.member, self.peer)
        create_connection(create_user(), self.member)
        create_block(self.member, create_user())
        create_block(create_user(), self.member)
        create_application(self.member, certificate_ids=[self._upload("certificate")])
        create_organisation(self.member, name=MARKER, description=MARKER, logo_id=self._upload("logo"))
        self.organisation = create_organisation(self.member)
        create_organisation_member(self.organisation)
        request_membership(self.member, create_organisation().id)

    def _send_messages(self):
        message = create_message(self.member, self.peer, f"Please write to {MARKER}")
        translate_for_reader(self.peer, "message", message.id, "ru")
        self._report("message", message.id)
        create_message(self.member, self.peer, MARKER, type="image", attachment_id=self._upload("message_image"))
        attachment_id = self._upload("message_image", self.record_file_ids, uploader=self.peer)
        create_message(self.peer, self.member, "Our price list", type="image", attachment_id=attachment_id)
        caller, callee = (Device(self.sign_in(user), user) for user in (self.member, self.peer))
        caller.send("end", caller.place_call(callee))
        callee.send("end", callee.place_call(caller))

    def _publish_posts(self):
        post = create_post(self.member, text=f"News from {MARKER}", photo_ids=[self._upload("post_photo")])
        translate_for_reader(self.peer, "post", post.id, "ru")
        self._report("post", post.id)
        create_post(self.member, text=MARKER, organisation_id=self.organisation.id)
        mark_story_seen(self.peer, create_story(self.member, text=MARKER).id)
        mark_story_seen(self.member, create_story(self.peer).id)

    def _moderate(self):
        moderator = create_user(is_moderator=True)
        decide_application(moderator, "certificate", self.member.id, version=1, outcome="approved", reason=MARKER)
        applicant_id = create_application().user_id
        decide_application(self.member, "certificate", applicant_id, version=1, outcome="approved")
        post_id = create_post(self.peer).id
        report = create_report(self.member, target_type="post", target_id=post_id, reason="spam", comment=MARKER)
        decide_report_case(moderator, report.case_id, version=1, outcome="dismissed")
