"""A valid use of each route and socket event, and the roles for whom it must work.

`{name}` stands for the id of that record of the Dataset. A write works if it succeeds and changes a table.
"""

from dataclasses import dataclass, field

from tests.support.files import build_image
from tests.surface.operations import OPERATIONS, get_operation_key
from tests.trade.factories import build_request_body, build_terms_body


@dataclass(frozen=True)
class Example:
    target: str
    roles: str
    values: dict = field(default_factory=dict)
    # True for a write whose only effect is an event, or a reply.
    is_transient: bool = False
    # Replaces `target` in a variant.
    actual_target: str | None = None

    @property
    def key(self):
        return get_operation_key(*self.target.split())

    @property
    def operation(self):
        return OPERATIONS[self.key]


ALL = "owner colleague party applicant stranger blocked moderator"
ALL_BUT_BLOCKED = "owner colleague party applicant stranger moderator"
OTHERS = "colleague party applicant stranger moderator"
ADMINS = "owner party stranger blocked"
TEAM = "owner colleague"

NEW = {"clientId": "00000000-0000-4000-8000-000000000000"}
REASON = {"reason": "Forged document"}
APPROVAL = {"version": 1, "outcome": "approved"}
PLACE = {"name": "Ege Pamuk", "country": "TR", "city": "İzmir"}
PRODUCT = {**NEW, "title": "Yarn", "moq": "100", "unit": "kilogram", "currency": "USD"}
REQUEST = build_request_body(deadline="2027-03-20")
DRAFT = {name: value for name, value in REQUEST.items() if name != "clientId"}
EXPERT = {"type": "translator", "languages": ["ru"], "countries": ["TR"]}
MESSAGE = {**NEW, "recipientId": "{owner}", "type": "text", "text": "Merhaba"}


def build_translation(source_type, name):
    return {"sourceType": source_type, "sourceId": f"{{{name}}}", "language": "ru"}


def build_report(target_type, name):
    return {"targetType": target_type, "targetId": f"{{{name}}}", "reason": "spam"}


PUBLIC_EXAMPLES = [
    Example("POST /auth/code", ALL, {"phone": "0532 000 00 00", "country": "TR"}),
    Example("POST /auth/code", ALL, {"email": "owner@example.com"}),
    Example("POST /auth/verify", ALL, {"email": "owner@example.com", "code": "123456"}),
    *(Example(f"GET {path}", ALL) for path in ("/about", "/health", "/ready")),
    Example("GET /media/{avatar}", ALL),
    Example("GET /media/{avatar}/thumbnail", ALL),
]

# Each of these answers with the caller's own records, or with what is open to all members.
OPEN_PATHS = """
    /users/me /users/me/deletion-preview /blocks /notifications /notifications/unread-count /rates /rates/history
    /users /companies /products /saved-products /saved-product-ids /team-invitations /experts /experts/me
    /connections /connections/invitations /connections/counts /organisations /memberships /posts /stories
    /requests /requests/incoming /requests/counts /offers /calls /conversations /conversations/unread-count
    /companies/{company} /companies/{company}/members /companies/{company}/products /products/{product}
    /organisations/{organisation} /organisations/{organisation}/members /users/{party}/call-permission
    /conversations/{party}/messages /conversations/{owner}/messages /conversations/{bystander}
"""
MODERATION_PATHS = """
    queues suspensions decisions verifications verifications/{company} certificates certificates/{applicant}
    organisations organisations/{chamber} reports reports/{report_case}
"""

MEMBER_EXAMPLES = [
    *(Example(f"GET {path}", ALL) for path in OPEN_PATHS.split()),
    # Account
    Example("POST /auth/refresh", ALL),
    Example("POST /auth/sign-out", ALL),
    Example("PATCH /users/me", ALL, {"title": "Director", "lat": 40.18, "lng": 29.06}),
    Example("PATCH /users/me", "owner", {"photoId": "{avatar}"}),
    Example("DELETE /users/me", ALL),
    Example("POST /cities/nearest", ALL, {"lat": 40.18, "lng": 29.06}, is_transient=True),
    Example("PUT /blocks/{bystander}", ALL),
    Example("DELETE /blocks/{blocked}", "owner"),
    Example("POST /notifications/read", "owner", {"link": "ortak://offers/{offer}"}),
    Example("PUT /notifications/push-token", ALL, {"token": "device-token"}),
    Example("POST /media", ALL, {"purpose": "avatar", "file": (build_image(), "photo.jpg")}),
    # Companies and products
    Example("POST /companies", "applicant moderator", {**PLACE, "sectors": ["textiles"]}),
    Example("PATCH /companies/{company}", "owner", {"name": "Bursa Denim"}),
    Example("PATCH /companies/{company}/members/{colleague}", "owner", {"role": "admin"}),
    Example("DELETE /companies/{company}/members/{colleague}", TEAM),
    Example("POST /companies/{company}/invitations", "owner", {"userId": "{bystander}"}),
    Example("GET /companies/{company}/invitations", "owner"),
    Example("POST /team-invitations/{team_invitation}/accept", "applicant"),
    Example("POST /team-invitations/{team_invitation}/decline", "applicant"),
    Example("DELETE /team-invitations/{team_invitation}", "owner"),
    Example("GET /companies/{company}/verification", "owner moderator"),
    Example(
        "PUT /companies/{company}/verification",
        "owner",
        {"taxNumber": "7654321", "documentIds": ["{verification_document}"]},
    ),
    Example("GET /companies/{company}/products", TEAM, {"status": "hidden"}),
    Example("POST /products", ADMINS, PRODUCT),
    Example("GET /products/{hidden_product}", TEAM),
    Example("PATCH /products/{product}", "owner", {"title": "Yarn", "photoIds": ["{product_photo}"]}),
    Example("DELETE /products/{product}", "owner"),
    Example("PUT /saved-products/{product}", "owner colleague applicant stranger blocked moderator"),
    Example("DELETE /saved-products/{product}", "party"),
    # Requests and offers
    Example("POST /requests", ADMINS, REQUEST),
    Example("GET /requests", ALL, {"stage": "draft"}),
    Example("GET /requests/reach", ALL, {"sector": "textiles"}),
    Example("GET /requests/{request}", "owner colleague party blocked"),
    Example("GET /requests/{draft}", TEAM),
    Example("PUT /requests/{draft}", "owner", {**DRAFT, "attachmentIds": ["{request_attachment}"]}),
    Example("DELETE /requests/{draft}", "owner"),
    Example("POST /requests/{request}/close", "owner"),
    Example("POST /requests/{request}/extend", "owner", {"deadline": "2027-04-01"}),
    Example("POST /requests/{closed_request}/repeat", "owner", NEW),
    Example("POST /requests/{unanswered_request}/seen", "party blocked"),
    Example("POST /requests/{unanswered_request}/dismiss", "party blocked"),
    Example("POST /requests/{dismissed_request}/restore", "party"),
    Example("POST /requests/{unanswered_request}/offers", "party", build_terms_body()),
    Example("GET /offers/{offer}", "owner colleague party"),
    Example("GET /offers/{offer}/record", "owner colleague party"),
    Example("POST /offers/{offer}/revisions", "owner party", build_terms_body(revisionNumber=1)),
    Example("POST /offers/{offer}/accept", "owner", {"revisionNumber": 1}),
    Example("POST /offers/{offer}/reject", "owner"),
    Example("POST /offers/{offer}/withdraw", "party"),
    # Network
    Example("GET /users/{owner}", ALL_BUT_BLOCKED),
    Example("GET /users/{suspended}", ""),
    Example("GET /users/{deleted}", ""),
    Example("POST /connections", "colleague applicant stranger moderator", {"userId": "{owner}"}),
    Example("POST /connections/{owner}/accept", "applicant"),
    Example("POST /connections/{owner}/decline", "applicant"),
    Example("POST /connections/{applicant}/cancel", "owner"),
    Example("DELETE /connections/{party}", "owner"),
    Example("GET /experts/{owner}", ALL_BUT_BLOCKED),
    Example("GET /experts/{applicant}", ""),
    Example("PUT /experts/me", "owner", {**EXPERT, "certificateIds": ["{certificate}"]}),
    Example("DELETE /experts/me", "owner applicant"),
    Example("POST /organisations", ALL, {**NEW, **PLACE, "kind": "community", "description": "Cotton traders"}),
    Example("GET /organisations/{chamber}", "owner moderator"),
    Example("PATCH /organisations/{organisation}", "owner", {"name": "Cotton Club"}),
    Example("PATCH /organisations/{organisation}/members/{colleague}", "owner", {"role": "admin"}),
    Example("DELETE /organisations/{organisation}/members/{colleague}", TEAM),
    Example("GET /organisations/{organisation}/join-requests", "owner"),
    Example("PUT /organisations/{organisation}/join-requests/me", "party stranger blocked moderator"),
    Example("DELETE /organisations/{organisation}/join-requests/me", "applicant"),
    Example("POST /organisations/{organisation}/join-requests/{applicant}/approve", "owner"),
    Example("POST /organisations/{organisation}/join-requests/{applicant}/decline", "owner"),
    # Posts
    Example("POST /posts", ALL, {**NEW, "text": "News", "sectors": ["food"]}),
    Example("POST /posts", "owner", {**NEW, "photoIds": ["{post_photo}"], "sectors": ["food"]}),
    Example("POST /posts", "owner", {**NEW, "text": "News", "sectors": ["food"], "organisationId": "{organisation}"}),
    Example("GET /posts", ALL, {"organisationId": "{organisation}"}),
    Example("GET /posts/{post}", ALL_BUT_BLOCKED),
    Example("GET /posts/{members_post}", TEAM),
    Example("DELETE /posts/{post}", "owner"),
    Example("PUT /stories/{story}/view", ALL_BUT_BLOCKED),
    # Messages and calls
    Example("GET /messages/{message}", "owner party"),
    Example("POST /conversations/{party}/read", "owner", {"sequence": 1}),
    Example("EVENT message:send", OTHERS, MESSAGE),
    Example("EVENT message:send", "colleague party", {**MESSAGE, "type": "offer", "refId": "{offer}"}),
    Example("EVENT message:send", "", {**MESSAGE, "recipientId": "{suspended}"}),
    Example("EVENT message:send", "", {**MESSAGE, "recipientId": "{deleted}"}),
    Example("EVENT message:typing", ALL, {"recipientId": "{bystander}"}, is_transient=True),
    Example("EVENT call:invite", "colleague", {**NEW, "calleeId": "{bystander}", "kind": "voice"}),
    Example("EVENT call:accept", "owner", {"callId": "{ringing_call}"}),
    Example("EVENT call:decline", "owner", {"callId": "{ringing_call}"}),
    Example("EVENT call:end", "applicant", {"callId": "{active_call}"}),
    Example("EVENT call:heartbeat", "applicant", {"callId": "{active_call}"}, is_transient=True),
    Example("EVENT call:signal", "applicant", {"callId": "{active_call}", "requestsRestart": True}, is_transient=True),
    Example("EVENT call:sync", ALL, is_transient=True),
    Example("EVENT session:renew", "", {"token": "not-a-token"}, is_transient=True),
    # Translations and reports reach a record by its id, so they must follow that record's rule.
    Example("GET /translations", "owner party", build_translation("message", "message")),
    Example("GET /translations", "owner colleague party", build_translation("revision", "revision")),
    Example("GET /translations", TEAM, build_translation("request", "draft")),
    Example("GET /translations", TEAM, build_translation("product", "hidden_product")),
    Example("GET /translations", TEAM, build_translation("post", "members_post")),
    Example("GET /translations", "owner moderator", build_translation("organisation", "chamber")),
    Example("POST /reports", "owner", build_report("message", "message")),
    Example("POST /reports", "colleague", build_report("post", "members_post")),
    Example("POST /reports", "", build_report("product", "hidden_product")),
    Example("POST /reports", f"{OTHERS} blocked", build_report("member", "owner")),
    # Moderation
    *(Example(f"GET /moderation/{path}", "moderator") for path in MODERATION_PATHS.split()),
    Example("POST /moderation/verifications/{company}/decision", "moderator", APPROVAL),
    Example("POST /moderation/verifications/{verified_company}/revoke", "moderator", REASON),
    Example("POST /moderation/certificates/{applicant}/decision", "moderator", APPROVAL),
    Example("POST /moderation/certificates/{owner}/revoke", "moderator", REASON),
    Example("POST /moderation/organisations/{chamber}/decision", "moderator", APPROVAL),
    Example(
        "POST /moderation/reports/{report_case}/decision", "moderator", {**APPROVAL, **REASON, "outcome": "upheld"}
    ),
    Example("POST /moderation/suspensions/{owner}", "moderator", REASON),
    Example("POST /moderation/suspensions/{suspended}/lift", "moderator", REASON),
]

# The first example of each operation.
EXAMPLE_BY_KEY = {example.key: example for example in reversed(PUBLIC_EXAMPLES + MEMBER_EXAMPLES)}
