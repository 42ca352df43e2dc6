"""The draft that a follow-up has until a model or the user rewrites it."""

from courlis.core.i18n import Locale
from courlis.mail.language import detect_language, uses_informal_french
from courlis.mail.models import Message
from courlis.mail.quotes import remove_quoted_text

HONORIFICS = {"Dr", "Madame", "Me", "Miss", "Mme", "Monsieur", "Mr", "Mrs", "Ms", "Prof"}

# Each has a greeting, then the text of each attempt.
ENGLISH_TEMPLATES = (
    "Hi",
    "Did you have a chance to look at my last message? I’m happy to answer any questions.",
    "Is this still of interest? If a short call is easier, tell me when suits you.",
    "I don’t want to crowd your inbox, so this is my last message about it. "
    "If the timing is better later, just reply here.",
)
FRENCH_TEMPLATES = (
    "Bonjour",
    "Avez-vous pu regarder mon dernier message\u00a0? Je réponds volontiers à vos questions.",
    "Le sujet est-il toujours d’actualité\u00a0? Si un appel est plus simple, dites-moi quand.",
    "Je ne veux pas encombrer votre boîte, c’est donc mon dernier message à ce sujet. "
    "Si le moment s’y prête mieux plus tard, répondez-moi ici.",
)
INFORMAL_FRENCH_TEMPLATES = (
    "Salut",
    "As-tu pu regarder mon dernier message\u00a0? Dis-moi si tu as des questions.",
    "C’est toujours d’actualité\u00a0? Si un appel est plus simple, dis-moi quand.",
    "Je ne veux pas encombrer ta boîte, c’est donc mon dernier message à ce sujet. "
    "Si le moment s’y prête mieux plus tard, réponds-moi ici.",
)


def select_templates(message: Message, default_locale: Locale) -> tuple[str, ...]:
    text = remove_quoted_text(message.body_text)
    if detect_language(f"{message.subject} {text}", default_locale) == Locale.EN:
        return ENGLISH_TEMPLATES
    return INFORMAL_FRENCH_TEMPLATES if uses_informal_french(text) else FRENCH_TEMPLATES


def get_first_name(message: Message) -> str:
    """Return nothing unless the sole recipient's name clearly starts with a first name."""
    name = message.to[0]["name"] if len(message.to) == 1 else ""
    first_word, _, rest = name.partition(" ")
    is_first_name = rest and first_word.istitle() and first_word.replace("-", "").isalpha()
    return first_word if is_first_name and first_word not in HONORIFICS else ""


def build_template_draft(message: Message, attempt: int, default_locale: Locale) -> str:
    greeting, *texts = select_templates(message, default_locale)
    salutation = f"{greeting} {get_first_name(message)}".strip()
    return f"{salutation},\n\n{texts[attempt - 1]}"
