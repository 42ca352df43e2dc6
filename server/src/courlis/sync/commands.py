from threading import Event

from flask import Blueprint
from flask.cli import ScriptInfo, pass_script_info

from courlis.sync.watcher import watch_mailboxes

blueprint = Blueprint("sync_commands", __name__, cli_group=None)


@blueprint.cli.command("watch-mailboxes")
@pass_script_info
def run_mailbox_watcher(script_info: ScriptInfo) -> None:
    """Hold an IDLE connection for every mailbox, and request a sync when mail arrives."""
    watch_mailboxes(script_info.load_app(), Event())
