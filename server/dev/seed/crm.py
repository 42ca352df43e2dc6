from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.crm.contact_records import ContactRecord, ensure_contact
from courlis.crm.deals import add_deal
from courlis.crm.models import Contact, ContactScore, ContactSource
from courlis.crm.schemas import DealCreate
from courlis.mail.correspondents import select_contact_threads
from courlis.tracking.score_rules import compute_intent_score, list_score_components
from courlis.tracking.scores import load_factor_times

# Address, company, deal title, value, stage, days since the last change.
DEALS = [
    ("antoine@theatre-du-quai.example", "Théâtre du Quai", "Season poster", 3100, "lost", 18),
    ("grace@northlight.example", "Northlight", "Annual report", 5200, "lost", 13),
    ("zoe@yoga-lambert.example", "Yoga Lambert", "Studio identity", 2600, "won", 135),
    ("louis@moulin-meunier.example", "Moulin Meunier", "Flour bags", 3800, "won", 100),
    ("aurelie@savonnerie-blanc.example", "Savonnerie Blanc", "Soap range", 5400, "won", 70),
    ("jonas@fjall.example", "Fjäll", "Icon set", 3200, "won", 40),
    ("elise@atelier-nord.example", "Atelier Nord", "Brand guidelines", 4500, "won", 8),
    ("hugo@petit-associes.example", "Petit & Associés", "Team workshop", 2400, "won", 2),
    ("tobias@lindwerk.example", "Lindwerk", "Trade fair stand", 5600, "proposal", 9),
    ("yanis@oree.example", "Orée", "Website redesign", 4200, "proposal", 1),
    ("camille@maison-lenne.example", "Maison Lenne", "Spring catalogue", 8400, "proposal", 1),
    ("oliver@harbourpress.example", "Harbour Press", "Book covers", 3600, "qualified", 6),
    ("nadia@clinique-des-tilleuls.example", "Les Tilleuls", "Clinic signage", 2900, "qualified", 3),
    ("margaux@les-ruchers.example", "Les Ruchers", "Online shop", 2200, "contacted", 13),
    ("lucia@casa-oliva.example", "Casa Oliva", "Packaging photos", 1500, "contacted", 5),
    ("mathieu@brasserie-colin.example", "Brasserie Colin", "Beer cans", 2700, "new", 4),
    ("sanne@veldkoffie.example", "Veld Koffie", "Coffee labels", 1400, "new", 3),
    ("paul@caves-dumas.example", "Caves Dumas", "Wine labels", 1800, "new", 2),
    ("priya@fernleaf.example", "Fernleaf", "Pitch deck", 2500, "new", 1),
]
CONTACTS = [
    ContactRecord("Priya Nair", ["priya@fernleaf.example"], job_title="Founder"),
    ContactRecord(
        "Yanis Benali", ["yanis@oree.example"], ["+33639980102"], job_title="Product manager"
    ),
    ContactRecord(
        "Hugo Petit", ["hugo@petit-associes.example"], ["+33639980103"], job_title="Partner"
    ),
    ContactRecord(
        "Paul Dumas", ["paul@caves-dumas.example"], ["+33639980104"], job_title="Winemaker"
    ),
    ContactRecord(
        "Camille Morel",
        ["camille@maison-lenne.example"],
        ["+33639980101"],
        job_title="Marketing lead",
        notes="Prefers calls in the morning. Signs off budgets up to €10,000.",
    ),
]
NEXT_ACTIONS = {"Spring catalogue": "Send the schedule", "Pitch deck": "Share two sample decks"}
SCORE_HISTORY_DAY_COUNT = 30


def seed_score_history(contact: Contact) -> None:
    """Store the score that the backdated events gave on each past day."""
    thread_ids = [thread.id for thread in db.session.scalars(select_contact_threads(contact))]
    for factor_times in load_factor_times(thread_ids[:1]).values():
        for day_offset in range(1, SCORE_HISTORY_DAY_COUNT):
            moment = get_current_time() - timedelta(days=day_offset)
            past_times = {
                factor: [time for time in times if time <= moment]
                for factor, times in factor_times.items()
            }
            score = compute_intent_score(list_score_components(past_times, moment))
            db.session.add(ContactScore(contact_id=contact.id, day=moment.date(), score=score))


def seed_crm(user: User) -> None:
    now = get_current_time()
    for record in CONTACTS:
        ensure_contact(user.id, replace(record, id=uuid4()), ContactSource.EMAIL)
    for address, company, title, value, stage, age_in_days in DEALS:
        contact = ensure_contact(
            user.id, ContactRecord(emails=[address], company=company), ContactSource.EMAIL
        )
        seed_score_history(contact)
        deal = add_deal(
            user, DealCreate(title=title, value=value, stage=stage, contact_id=contact.id)
        )
        deal.created_at = deal.updated_at = now - timedelta(days=age_in_days)
        deal.closed_at = deal.closed_at and deal.updated_at
        if title in NEXT_ACTIONS:
            deal.next_action = NEXT_ACTIONS[title]
            deal.next_action_date = now.date()
    db.session.commit()
