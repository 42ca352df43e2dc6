from tempfile import TemporaryFile

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from courlis.auth.current_user import get_current_user
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX
from courlis.core.uploads import limit_request_size
from courlis.crm.contact_import import import_contact_file
from courlis.crm.csv_export import write_contacts_csv
from courlis.crm.import_schemas import ContactImportQuery, ContactImportReport, ContactImportUpload

MAX_IMPORT_BYTES = 20 * 1024 * 1024

blueprint = APIBlueprint("contact_transfers", __name__, url_prefix=API_PREFIX)


@blueprint.post("/contact-imports")
@limit_request_size(MAX_IMPORT_BYTES)
@blueprint.input(ContactImportQuery, location="query")
@blueprint.input(ContactImportUpload, location="files")
@blueprint.output(ContactImportReport)
def import_contacts(
    query_data: ContactImportQuery, files_data: ContactImportUpload
) -> ContactImportReport:
    """Import a CSV or vCard file. With `dryRun`, return the same report and store nothing."""
    report = import_contact_file(
        get_current_user(), files_data.file.read(), query_data.column_fields
    )
    if query_data.dry_run:
        db.session.rollback()
    else:
        db.session.commit()
    return report


@blueprint.get("/contact-export")
@blueprint.output(FileSchema(type="string", format="binary"), content_type="text/csv")
def export_contacts() -> Response:
    output = TemporaryFile()  # noqa: SIM115 (send_file closes it)
    write_contacts_csv(get_current_user().id, output)
    output.seek(0)
    return send_file(output, "text/csv", as_attachment=True, download_name="contacts.csv")
