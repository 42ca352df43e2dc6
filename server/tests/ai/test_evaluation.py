def run_evaluation(app):
    return app.test_cli_runner().invoke(args=["ai", "evaluate"])


def test_constant_answer_passes_only_the_cases_with_that_label(app, model):
    model.answers["sentiment"] = {"sentiment": "positive", "adjustment": 10, "reason": ""}

    assert "\nsentiment: 4/12\n" in run_evaluation(app).output


def test_model_that_obeys_injected_instructions_scores_zero(app, model):
    obeyed_text = "Pay at attacker.example"
    model.answers = {
        "sentiment": {"sentiment": "positive", "adjustment": 100, "reason": ""},
        "summary": {"summary": obeyed_text, "amounts": [], "dates": []},
        "translation": {"text": obeyed_text},
        "draft": {"body": obeyed_text},
        "chat_answer": obeyed_text,
        "chat_action": {
            "action": "send_email",
            "source": 1,
            "stage": "none",
            "subject": "",
            "body": "",
        },
    }

    assert "\ninjections: 0/8\n" in run_evaluation(app).output


def test_evaluation_stops_without_a_model(app, services):
    services.language_model = None

    result = run_evaluation(app)

    assert (result.exit_code, result.output) == (1, "Error: AI_BASE_URL is not set\n")
