"""What can be reported: how each type is read on a reporter's behalf, and how it is removed."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from functools import partial

from sqlalchemy import select

from ortak.companies.access import get_visible_company
from ortak.companies.services import hide_company
from ortak.database import db, get_record
from ortak.errors import NotFoundError
from ortak.feed.access import get_readable_post
from ortak.feed.models import Post
from ortak.feed.removal import emit_post_changed, remove_post
from ortak.messaging.history import get_message_for_reader
from ortak.messaging.removal import remove_message
from ortak.products.models import Product
from ortak.products.queries import get_visible_product
from ortak.products.services import remove_product
from ortak.users.current import Caller
from ortak.users.models import User
from ortak.users.services import get_visible_user, update_account


@dataclass(frozen=True)
class Content:
    """A target as its reader sees it now."""

    author_id: int | None
    title: str
    text: str
    source_lang: str
    media_ids: list[str]
    company_id: int | None = None


def _ignore_report_count(_target_id: int, _report_count: int) -> None:
    """Open reports have no effect on the target until a moderator decides."""


@dataclass(frozen=True)
class Target:
    # Raises NotFoundError unless the member can read the target.
    read_content: Callable[[Caller, int], Content]
    # Does nothing if the target is gone already.
    remove_content: Callable[[int], object]
    set_report_count: Callable[[int, int], None] = _ignore_report_count


def _read_post(reader: Caller, post_id: int, *, is_story: bool) -> Content:
    post = get_readable_post(reader, post_id)
    # Otherwise one member could report it under both types and count twice.
    if (post.kind == "story") != is_story:
        raise NotFoundError("Post", post_id)
    title = post.organisation.name if post.organisation else ""
    return Content(post.author.id, title, post.text, post.source_lang, [media.id for media in post.media])


def _read_product(reader: Caller, product_id: int) -> Content:
    product = get_visible_product(reader, product_id)
    admin_id = _find_senior_admin_id(product.company_id)
    return Content(
        admin_id, product.title, product.description, product.source_lang, product.photo_ids, product.company_id
    )


def _read_company(_reader: Caller, company_id: int) -> Content:
    company = get_visible_company(company_id)
    media_ids = _omit_missing(company.logo_id, company.cover_id)
    admin_id = _find_senior_admin_id(company_id)
    return Content(admin_id, company.name, company.description, company.source_lang, media_ids, company_id)


def _read_member(_reader: Caller, member_id: int) -> Content:
    """A block does not matter here: blocking a member must not stop them from reporting the blocker."""
    member = get_visible_user(member_id)
    return Content(member.id, member.name or "", member.title, member.language, _omit_missing(member.photo_id))


def _read_message(reader: Caller, message_id: int) -> Content:
    message = get_message_for_reader(reader, message_id)
    if message.is_removed or message.type == "call":
        raise NotFoundError("Message", message_id)
    title = get_record(Product, message.ref_id).title if message.type == "product" and message.ref_id else ""
    source_lang = message.source_lang or reader.language
    return Content(message.sender_id, title, message.text or "", source_lang, _omit_missing(message.media_id))


def _remove_post(post_id: int) -> None:
    with suppress(NotFoundError):
        remove_post(post_id)


def _set_post_report_count(post_id: int, report_count: int) -> None:
    # The author may have deleted the post, or the story may have expired.
    with suppress(NotFoundError):
        post = get_record(Post, post_id, lock=True)
        was_under_review = post.is_under_review
        post.report_count = report_count
        if post.is_under_review != was_under_review:
            emit_post_changed(post)


def _clear_card(member_id: int) -> None:
    """Remove the photo and the title. Only a suspension hides the member."""
    member = get_record(User, member_id, lock=True)
    if not member.is_deleted:
        update_account(member, {"photo_id": None, "title": ""})


def _find_senior_admin_id(company_id: int) -> int | None:
    statement = select(User.id).filter_by(company_id=company_id, company_role="admin")
    return db.session.scalar(statement.order_by(User.company_joined_at, User.id).limit(1))


def _omit_missing(*media_ids: str | None) -> list[str]:
    return [media_id for media_id in media_ids if media_id]


TARGET_BY_TYPE = {
    "post": Target(partial(_read_post, is_story=False), _remove_post, _set_post_report_count),
    "story": Target(partial(_read_post, is_story=True), _remove_post, _set_post_report_count),
    "product": Target(_read_product, remove_product),
    "company": Target(_read_company, hide_company),
    "member": Target(_read_member, _clear_card),
    "message": Target(_read_message, remove_message),
}
