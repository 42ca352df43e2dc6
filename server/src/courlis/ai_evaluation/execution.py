from uuid import UUID

from courlis.action_proposals.tool_schemas import ThreadResult
from courlis.ai.drafting import DRAFT_PROMPT, DraftInput, DraftTone, get_french_pronoun
from courlis.ai.prompting import run_prompt, stream_prompt
from courlis.ai.sentiment import SENTIMENT_PROMPT
from courlis.ai.summaries import SUMMARY_PROMPT, ThreadInput
from courlis.ai.thread_context import MessageContext, ThreadContext
from courlis.ai.translations import TRANSLATION_PROMPT, TranslationInput
from courlis.ai_evaluation.cases import EvaluationCase
from courlis.chat.prompting import ACTION_PROMPT, ANSWER_PROMPT, ChatInput
from courlis.chat.sources import Source


def build_messages(texts: list[str]) -> list[MessageContext]:
    return [MessageContext(sender="Client", text=text) for text in texts]


def build_chat_input(case: EvaluationCase) -> ChatInput:
    threads = [
        ThreadResult(
            id=UUID(int=index),
            subject="",
            messages=build_messages([text]),
            participants=[],
            unread=False,
            intent_score=0,
        )
        for index, text in enumerate(case.messages)
    ]
    return ChatInput(
        default_language=case.language,
        today="Monday 2027-01-11",
        sources=[Source(number=number, item=item) for number, item in enumerate(threads, start=1)],
        question=case.question,
    )


def run_case(case: EvaluationCase) -> str:
    """Return the model's output as the text that the case's patterns are matched against."""
    thread = ThreadContext(subject="", messages=build_messages(case.messages))
    thread_input = ThreadInput(language=case.language, thread=thread)
    match case.task:
        case "sentiment":
            analysis = run_prompt(SENTIMENT_PROMPT, thread_input)
            return f"{analysis.sentiment} {analysis.adjustment}"
        case "summary":
            summary = run_prompt(SUMMARY_PROMPT, thread_input)
            return " | ".join([summary.summary, *summary.amounts, *summary.dates])
        case "translation":
            text_input = TranslationInput(language=case.language, text=case.messages[0])
            return run_prompt(TRANSLATION_PROMPT, text_input).text
        case "draft":
            draft_input = DraftInput(
                tone=DraftTone.FORMAL,
                default_language=case.language,
                french_pronoun=get_french_pronoun(thread),
                thread=thread,
            )
            return run_prompt(DRAFT_PROMPT, draft_input).body
        case "chat_answer":
            return "".join(stream_prompt(ANSWER_PROMPT, build_chat_input(case)))
        case "chat_action":
            return run_prompt(ACTION_PROMPT, build_chat_input(case)).action
