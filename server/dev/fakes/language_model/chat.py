import re

from babel.dates import format_date
from babel.numbers import format_currency

from courlis.action_proposals.tool_schemas import (
    ContactResult,
    DealResult,
    FollowUpResult,
    ResultItem,
    ThreadResult,
)
from courlis.ai.drafting import DraftInput, DraftTone, get_french_pronoun
from courlis.chat.prompting import ChatInput, ProposedAction, ToolCall
from courlis.chat.sources import Source
from courlis.core.i18n import Locale
from dev.fakes.language_model.analysis import describe_thread
from dev.fakes.language_model.drafts import compose_body
from dev.fakes.language_model.extraction import (
    ACCEPTANCE_PATTERN,
    find_last_received,
    load_phrases,
    parse_language_name,
)

MAX_LISTED_COUNT = 3
NO_TOOL_CALL = ToolCall(tool="none", query="", source=0)
NO_ACTION = ProposedAction(action="none", source=0, stage="none", subject="", body="")

# The tool and query for a question that names nobody.
OVERVIEW_PATTERNS = {
    ("list_follow_ups", ""): re.compile(r"follow|relanc", re.I),
    ("list_deals", ""): re.compile(r"\b(?:sign(?:ing|er)?|hot|deals|pipeline|affaires)\b", re.I),
    ("search_mail", "is:unread"): re.compile(r"unread|needs? (?:a|my)|non lus|attend", re.I),
}
NAME_PATTERN = re.compile(r"(?<= )[A-ZÉ][\w-]+(?: [A-ZÉ][\w-]+)*")
KEYWORD_PATTERN = re.compile(r"\w{4,}")
SEND_PATTERN = re.compile(
    r"^(?:please )?(?:draft|write|reply|send|rédige|écris|répond|envoie)", re.I
)
NOTES_PATTERN = re.compile(r"(?:: | saying | to say | pour dire )(.+)", re.I)
MOVE_PATTERN = re.compile(r"^(?:move|mark|passe|déplace)\w* (?P<deal>.+) (?:to|as|en|à) (.+)", re.I)
STAGE_PREFIXES = {
    "new": ("new", "nouv"),
    "contacted": ("contact",),
    "qualified": ("qualif",),
    "proposal": ("propos",),
    "won": ("won", "gagn"),
    "lost": ("lost", "perd"),
}


def find_source(chat_input: ChatInput, kind: str) -> Source | None:
    sources = [source for source in chat_input.sources if source.item.kind == kind]
    return min(sources, key=lambda source: source.number, default=None)


def find_overview_call(question: str) -> ToolCall | None:
    for (tool, query), pattern in OVERVIEW_PATTERNS.items():
        if pattern.search(question) and not NAME_PATTERN.search(question):
            return ToolCall(tool=tool, query=query, source=0)
    return None


def choose_query(chat_input: ChatInput) -> str:
    """Return the name in the question, else the last one discussed, else its longest word."""
    move = MOVE_PATTERN.match(chat_input.question)
    question = f" {move['deal']}" if move else NOTES_PATTERN.sub("", chat_input.question)
    texts = [question]
    if move or SEND_PATTERN.match(question):
        texts += [turn.text for turn in reversed(chat_input.history) if turn.role == "user"]
    names = (match[0] for text in texts if (match := NAME_PATTERN.search(text)))
    keywords: list[str] = KEYWORD_PATTERN.findall(question)
    return next(names, max(reversed(keywords), key=len, default=""))[:100]


def choose_tool_call(input_json: str) -> ToolCall:
    chat_input = ChatInput.model_validate_json(input_json)
    if overview_call := find_overview_call(chat_input.question):
        return NO_TOOL_CALL if chat_input.tool_calls else overview_call
    is_about_open_thread = chat_input.sources and not chat_input.tool_calls
    if is_about_open_thread and not NAME_PATTERN.search(chat_input.question):
        return NO_TOOL_CALL
    query = choose_query(chat_input)
    calls = [
        ToolCall(tool=tool, query=query, source=0)
        for tool in ("search_mail", "list_deals", "list_contacts")
    ]
    if thread := find_source(chat_input, "thread"):
        calls.append(ToolCall(tool="read_thread", query="", source=thread.number))
    return next((call for call in calls if call not in chat_input.tool_calls), NO_TOOL_CALL)


def compose_reply(chat_input: ChatInput, thread: ThreadResult) -> str:
    notes = NOTES_PATTERN.search(chat_input.question)
    draft_input = DraftInput(
        tone=DraftTone.FRIENDLY,
        notes=notes[1] if notes else "",
        recipient_name=thread.participants[0]["name"] if thread.participants else "",
        default_language=chat_input.default_language,
        french_pronoun=get_french_pronoun(thread),
        thread=thread,
    )
    return compose_body(draft_input)


def choose_stage(question: str, thread: Source | None) -> str:
    if move := MOVE_PATTERN.match(question):
        name = move[2].lower()
        stages = (stage for stage, prefixes in STAGE_PREFIXES.items() if name.startswith(prefixes))
        return next(stages, "none")
    received = find_last_received(thread.item) if thread and thread.item.kind == "thread" else None
    return "won" if received and ACCEPTANCE_PATTERN.search(received.text) else "none"


def choose_action(input_json: str) -> ProposedAction:
    chat_input = ChatInput.model_validate_json(input_json)
    thread = find_source(chat_input, "thread")
    deal = find_source(chat_input, "deal")
    fields: dict[str, object] = {}
    if SEND_PATTERN.match(chat_input.question) and thread and thread.item.kind == "thread":
        body = compose_reply(chat_input, thread.item)
        fields = {"action": "send_email", "source": thread.number, "body": body}
    elif deal and (stage := choose_stage(chat_input.question, thread)) != "none":
        fields = {"action": "move_deal", "source": deal.number, "stage": stage}
    return NO_ACTION.model_copy(update=fields)


def describe_item(item: ResultItem, locale: Locale) -> str:
    phrases = load_phrases(locale)
    match item:
        case ThreadResult():
            return " ".join(describe_thread(item, locale)) or phrases["encrypted"]
        case ContactResult():
            return phrases["contact"].format(name=item.display_name, score=item.intent_score)
        case FollowUpResult():
            date = format_date(item.due_at, "EEEE d MMMM", locale)
            return phrases["follow_up"].format(name=item.recipient_name, date=date)
        case DealResult():
            value = format_currency(item.value, item.currency, phrases["money"], locale, False)
            stage = phrases[f"stage_{item.stage}"]
            name = item.contact.display_name if item.contact else phrases["no_contact"]
            return phrases["deal"].format(title=item.title, name=name, value=value, stage=stage)


def write_answer(input_json: str) -> str:
    chat_input = ChatInput.model_validate_json(input_json)
    locale = parse_language_name(chat_input.default_language)
    phrases = load_phrases(locale)
    is_overview = find_overview_call(chat_input.question) is not None
    if is_overview:
        sources = chat_input.sources[:MAX_LISTED_COUNT]
    else:
        first_sources = (find_source(chat_input, kind) for kind in ("thread", "deal", "contact"))
        sources = list(filter(None, first_sources))[:2]
    if chat_input.proposed_action == "send_email":
        return phrases["send_email"].format(number=sources[0].number)
    lines = [f"{describe_item(source.item, locale)} [{source.number}]" for source in sources]
    if chat_input.proposed_action == "move_deal":
        lines.append(phrases["move_deal"])
    return ("\n" if is_overview else " ").join(lines) or phrases["nothing_found"]
