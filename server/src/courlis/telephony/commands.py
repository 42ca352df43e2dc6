import asyncio

import click
from flask import Blueprint
from flask.cli import ScriptInfo, pass_script_info

from courlis.core.database import db
from courlis.crm.rules import convert_to_e164
from courlis.service_interfaces.speech import SpeechError
from courlis.telephony.call_server import CallServer
from courlis.telephony.calls import TRUNK_COUNTRY
from courlis.telephony.models import PhoneNumber
from courlis.telephony.speech import load_prompt_audio

blueprint = Blueprint("telephony_commands", __name__, cli_group=None)


@blueprint.cli.command("add-phone-numbers")
@click.argument("numbers", nargs=-1, required=True)
def add_phone_numbers(numbers: tuple[str, ...]) -> None:
    """Offer NUMBERS, which the SIP trunk delivers, to users."""
    for text in numbers:
        number = convert_to_e164(text, TRUNK_COUNTRY)
        if number is None:
            raise click.BadParameter(f"{text!r} is not a phone number; none was added")
        db.session.merge(PhoneNumber(number=number))
    db.session.commit()


@blueprint.cli.command("serve-calls")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=9092, show_default=True)
@pass_script_info
def serve_calls(script_info: ScriptInfo, host: str, port: int) -> None:
    """Answer the calls that Asterisk streams by AudioSocket."""
    try:
        prompt_audio = load_prompt_audio()
    except SpeechError as error:
        raise click.ClickException(f"The prompts could not be synthesised: {error}") from error
    asyncio.run(CallServer(script_info.load_app(), prompt_audio).serve_calls(host, port))
