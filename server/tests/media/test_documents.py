from io import BytesIO
from urllib.parse import quote
from zipfile import ZipFile

import pytest
from pypdf import PdfWriter
from werkzeug.http import parse_options_header

from ortak.media.purposes import DOCX_TYPE, XLSX_TYPE
from tests.support.files import build_pdf, upload_file


def upload_document(client, content, file_name="file.pdf"):
    return upload_file(client, "request_attachment", content, file_name).json


def build_zip(part_name):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr(part_name, "<xml/>")
    return output.getvalue()


@pytest.mark.parametrize("file_name", ["Устав.pdf", "şirkət sənədi.PDF"])
def test_document_is_downloaded_under_its_own_name(client, file_name):
    response = client.get(upload_document(client, build_pdf(), file_name)["url"])

    assert parse_options_header(response.headers["Content-Disposition"]) == ("attachment", {"filename": file_name})


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        (quote("Устав.pdf"), "Устав.pdf"),
        ("../../etc/offer.pdf", "offer.pdf"),
        ("offer.html", "offer.html.pdf"),
        ("offer%0D%0AX-Header 1.pdf", "offer X-Header 1.pdf"),
        ("a" * 300 + ".pdf", "a" * 251 + ".pdf"),
    ],
)
def test_display_name_is_a_plain_name_with_the_true_extension(client, file_name, expected):
    assert upload_document(client, build_pdf(), file_name)["fileName"] == expected


def test_document_is_served_with_nosniff(client):
    assert client.get(upload_document(client, build_pdf())["url"]).headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("encryption", [{}, {"user_password": "", "owner_password": "secret", "algorithm": "AES-256"}])
def test_pdf_is_stored_byte_for_byte(client, encryption):
    content = build_pdf(**encryption)

    assert client.get(upload_document(client, content)["url"]).data == content


def test_signed_pdf_is_stored_byte_for_byte(client):
    # A signature is appended as an incremental update and covers the bytes before it.
    writer = PdfWriter(BytesIO(build_pdf()), incremental=True)
    signature = {"/Type": "/Sig", "/ByteRange": [0, len(build_pdf())], "/Contents": "signature"}
    writer.add_annotation(0, {"/Subtype": "/Widget", "/FT": "/Sig", "/Rect": [0, 0, 0, 0], "/V": signature})
    output = BytesIO()
    writer.write(output)

    assert client.get(upload_document(client, output.getvalue())["url"]).data == output.getvalue()


def test_pdf_that_needs_a_password_is_refused(client):
    assert upload_document(client, build_pdf(user_password="secret"))["code"] == "password_protected_file"


def test_pdf_without_pages_is_refused(client):
    assert upload_document(client, build_pdf(page_count=0))["code"] == "damaged_file"


def test_truncated_pdf_is_refused(client):
    assert upload_document(client, build_pdf()[:100])["code"] == "damaged_file"


def test_html_named_pdf_is_refused(client):
    assert upload_document(client, b"<html></html>")["code"] == "unsupported_file_type"


@pytest.mark.parametrize(("part_name", "expected"), [("word/document.xml", DOCX_TYPE), ("xl/workbook.xml", XLSX_TYPE)])
def test_office_type_is_read_from_the_content(client, part_name, expected):
    assert upload_document(client, build_zip(part_name))["mimeType"] == expected


def test_plain_zip_archive_is_refused(client):
    assert upload_document(client, build_zip("notes.txt"))["code"] == "unsupported_file_type"


def test_office_document_is_refused_for_verification(client):
    response = upload_file(client, "verification_document", build_zip("word/document.xml"))

    assert response.json["code"] == "unsupported_file_type"
