import re

from courlis.ai.sentiment import SentimentAnalysis
from courlis.ai.summaries import ThreadInput, ThreadSummary
from courlis.ai.thread_context import MessageContext, ThreadContext
from courlis.briefing.wording import NextAction
from courlis.core.i18n import Locale
from dev.fakes.language_model.extraction import (
    ACCEPTANCE_PATTERN,
    AMOUNT_PATTERN,
    DATE_PATTERN,
    PRAISE_PATTERN,
    REFUSAL_PATTERN,
    find_last_received,
    find_question,
    find_sentence,
    get_first_name,
    list_matches,
    list_sentences,
    load_phrases,
    parse_language_name,
    score_intent,
    shorten_text,
)

ENGLISH_REQUEST_PATTERN = re.compile(r"(?:Could|Can|Would) (?:you|we) (?P<request>[^?]+)\?")
TOPIC_PATTERNS = {
    "confirm_start": re.compile(r"\b(?:start|commencer|démarrer)\b", re.I),
    "book_call": re.compile(r"\b(?:call|together|meet|appel|ensemble|rendez-vous)\b", re.I),
}


def describe_message(message: MessageContext, locale: Locale, offered_amount: str = "") -> str:
    """Return one sentence with the sender's stance and question."""
    phrases = load_phrases(locale)
    question = find_question(message.text)
    first_sentence = list_sentences(message.text)[0]
    clauses = []
    if offered_amount and REFUSAL_PATTERN.search(message.text):
        clauses.append(phrases["objects"].format(amount=offered_amount))
    elif offered_amount and ACCEPTANCE_PATTERN.search(message.text):
        clauses.append(phrases["accepts"].format(amount=offered_amount))
    elif not question:
        clauses.append(phrases["writes"].format(sentence=first_sentence))
    if question and locale == Locale.EN and (match := ENGLISH_REQUEST_PATTERN.match(question)):
        clauses.append(f"asks whether you can {match['request']}")
    elif question:
        clauses.append(phrases["asks"].format(sentence=question))
    sentence = f"{get_first_name(message.sender)} {phrases['and'].join(clauses)}"
    return sentence if sentence.endswith(("”", "»")) else f"{sentence}."


def describe_thread(thread: ThreadContext, locale: Locale) -> list[str]:
    """Describe the user's offer, the last message received and what the user wrote after it."""
    phrases = load_phrases(locale)
    sentences = []
    if received := find_last_received(thread):
        earlier_messages = thread.messages[: thread.messages.index(received)]
        own_messages = [message for message in earlier_messages if message.is_from_user]
        amount = "".join(list_matches(AMOUNT_PATTERN, own_messages)[-1:])
        sentences.append(describe_message(received, locale, amount))
        if amount not in sentences[0]:
            sentences.insert(0, phrases["you_quoted"].format(amount=amount))
    if thread.messages and (last_message := thread.messages[-1]).is_from_user:
        text = last_message.text
        sentence = find_sentence(text, AMOUNT_PATTERN) or list_sentences(text)[-1]
        sentences += [phrases["you_wrote"].format(sentence=sentence), phrases["no_reply"]]
    return sentences


def summarize_thread(input_json: str) -> ThreadSummary:
    prompt_input = ThreadInput.model_validate_json(input_json)
    locale = parse_language_name(prompt_input.language)
    messages = prompt_input.thread.messages
    summary = " ".join(describe_thread(prompt_input.thread, locale))
    detail = find_sentence(messages[-1].text.rpartition("?")[2], DATE_PATTERN) or find_sentence(
        messages[-1].text, AMOUNT_PATTERN
    )
    if detail and detail not in summary:
        summary += " " + load_phrases(locale)["note"].format(sentence=detail)
    return ThreadSummary(
        summary=summary,
        amounts=list_matches(AMOUNT_PATTERN, messages)[-4:],
        dates=list_matches(DATE_PATTERN, messages)[-4:],
    )


def analyze_sentiment(input_json: str) -> SentimentAnalysis:
    prompt_input = ThreadInput.model_validate_json(input_json)
    received = find_last_received(prompt_input.thread)
    text = received.text if received else ""
    evidence = find_sentence(text, REFUSAL_PATTERN, ACCEPTANCE_PATTERN, PRAISE_PATTERN)
    if evidence is None:
        return SentimentAnalysis(sentiment="neutral", adjustment=0, reason="")
    adjustment = score_intent(text)
    quotation = load_phrases(parse_language_name(prompt_input.language))["quotation"]
    return SentimentAnalysis(
        sentiment="negative" if adjustment < 0 else "positive",
        adjustment=adjustment,
        reason=quotation.format(sentence=shorten_text(evidence, 120)),
    )


def suggest_next_action(input_json: str) -> NextAction:
    prompt_input = ThreadInput.model_validate_json(input_json)
    locale = parse_language_name(prompt_input.language)
    phrases = load_phrases(locale)
    thread = prompt_input.thread
    received = find_last_received(thread)
    if received is None or thread.messages[-1].is_from_user:
        reason = phrases["read_often"].format(subject=shorten_text(thread.subject, 80))
        return NextAction(action=phrases["offer_call"], reason=reason)
    topics = (name for name, pattern in TOPIC_PATTERNS.items() if pattern.search(received.text))
    return NextAction(
        action=phrases[next(topics, "answer")].format(name=get_first_name(received.sender)),
        reason=shorten_text(describe_thread(thread, locale)[-1], 160),
    )
