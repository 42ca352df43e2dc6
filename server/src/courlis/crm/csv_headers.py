"""The contact field that an English or French column header names."""

import re

from courlis.core.text import fold_text
from courlis.crm.import_schemas import ContactField

MAX_HEADER_LENGTH = 60
QUALIFIERS = (
    "(?:home|work|business|other|primary|secondary|personal|contact|main|office|direct|value|"
    "pro|professionnel|professionnelle|perso|personnel|personnelle|principal|principale|"
    r"secondaire|autre|bureau|domicile|fixe|ducontact|\d)*"
)

# Each pattern matches a whole header in lower case, without accents, spaces or punctuation.
HEADER_PATTERNS = {
    ContactField.NAME: (
        "(full|contact|display|customer|client)?name|contact|client|"
        "nomcomplet|nomdu(contact|client)|nom(et)?prenom|prenom(et)?nom"
    ),
    ContactField.FIRST_NAME: "(first|given|fore)name|first|prenom",
    ContactField.MIDDLE_NAME: "(middle|additional)name|deuxiemeprenom",
    ContactField.LAST_NAME: "(last|family|sur)name|last|nom(defamille)?",
    ContactField.EMAIL: (
        f"{QUALIFIERS}(adresse)?(e?mails?|courriel|mel|demessagerie|electronique)"
        rf"\d?(address(es)?)?{QUALIFIERS}"
    ),
    ContactField.PHONE: (
        f"{QUALIFIERS}(n(umer)?o?(de)?)?(phones?|tel(ephone)?|mobile|portable|cell|gsm)+"
        f"(number)?{QUALIFIERS}"
    ),
    ContactField.COMPANY: (
        r"(company|organi[sz]ation\d?|account)(name)?|"
        "(nomdela?)?(societe|entreprise)|raisonsociale"
    ),
    ContactField.JOB_TITLE: (
        r"(job|organi[sz]ation\d?)title|position|role|"
        "fonction|poste|profession|intituleduposte"
    ),
    ContactField.NOTES: "(note|comment|commentaire|remarque)s?",
}


def find_header_field(header: str) -> ContactField:
    key = re.sub(r"[^a-z0-9@]", "", fold_text(header[:MAX_HEADER_LENGTH]))
    matches = (field for field, pattern in HEADER_PATTERNS.items() if re.fullmatch(pattern, key))
    return next(matches, ContactField.IGNORED)
