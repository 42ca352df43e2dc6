import time
from collections import Counter

import click
from flask import Blueprint

from courlis.ai_evaluation.cases import EvaluationCase, load_cases
from courlis.ai_evaluation.execution import run_case
from courlis.service_interfaces.language_model import LanguageModelError, ModelUnavailableError

blueprint = Blueprint("ai_commands", __name__, cli_group="ai")


def find_failure(case: EvaluationCase) -> str | None:
    """Return the wrong output or the error, or None if the model passes `case`."""
    try:
        output = run_case(case)
    except ModelUnavailableError as error:
        raise click.ClickException(error.message) from error
    except LanguageModelError as error:
        return error.message
    return None if case.is_passed_by(output) else output


@blueprint.cli.command("evaluate")
def evaluate_model() -> None:
    """Score the configured model on model-labelled English and French cases."""
    cases = load_cases()
    passed_counts: Counter[str] = Counter()
    start_time = time.monotonic()
    for case in cases:
        failure = find_failure(case)
        if failure is None:
            passed_counts[case.category] += 1
        else:
            click.echo(f"FAILED {case.category}/{case.name}: {failure!r}")
    mean_seconds = (time.monotonic() - start_time) / len(cases)
    for category, case_count in Counter(case.category for case in cases).items():
        click.echo(f"{category}: {passed_counts[category]}/{case_count}")
    click.echo(f"total: {passed_counts.total()}/{len(cases)}, {mean_seconds:.1f} s per case")
