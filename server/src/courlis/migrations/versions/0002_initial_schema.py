"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "phone_numbers",
        sa.Column("number", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_phone_numbers")),
    )
    op.create_table(
        "sms_opt_outs",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_sms_opt_outs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "fr", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "paid_plan",
            sa.Enum(
                "trial",
                "solo",
                "pro",
                "business",
                "expired",
                name="plan",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("paid_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "allowance_usages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "letters", "sms", "call_minutes", name="allowancekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_allowance_usages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_allowance_usages")),
        sa.UniqueConstraint(
            "user_id", "kind", "month", name=op.f("uq_allowance_usages_user_id_kind_month")
        ),
    )
    op.create_index(
        op.f("ix_allowance_usages_user_id"), "allowance_usages", ["user_id"], unique=False
    )
    op.create_table(
        "assistant_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("scopes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_assistant_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assistant_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_assistant_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_assistant_tokens_user_id"), "assistant_tokens", ["user_id"], unique=False
    )
    op.create_table(
        "booking_consents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("wording", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_booking_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_consents")),
    )
    op.create_index(
        op.f("ix_booking_consents_user_id"), "booking_consents", ["user_id"], unique=False
    )
    op.create_table(
        "booking_pages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("buffer_minutes", sa.Integer(), nullable=False),
        sa.Column("minimum_notice_minutes", sa.Integer(), nullable=False),
        sa.Column("weekly_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("days_off", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("has_video", sa.Boolean(), nullable=False),
        sa.Column("sms_reminder", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_booking_pages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_pages")),
        sa.UniqueConstraint("slug", name=op.f("uq_booking_pages_slug")),
        sa.UniqueConstraint("user_id", name=op.f("uq_booking_pages_user_id")),
    )
    op.create_index(op.f("ix_booking_pages_user_id"), "booking_pages", ["user_id"], unique=False)
    op.create_table(
        "briefing_schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("en", "fr", name="locale", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_briefing_schedules_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_briefing_schedules")),
        sa.UniqueConstraint("user_id", name=op.f("uq_briefing_schedules_user_id")),
    )
    op.create_index(
        op.f("ix_briefing_schedules_due_at"), "briefing_schedules", ["due_at"], unique=False
    )
    op.create_index(
        op.f("ix_briefing_schedules_user_id"), "briefing_schedules", ["user_id"], unique=False
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("emails", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("phones", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("company", sa.Text(), nullable=False),
        sa.Column("job_title", sa.Text(), nullable=False),
        sa.Column(
            "created_from",
            sa.Enum(
                "email",
                "call",
                "booking",
                "manual",
                name="contactsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("intent_score", sa.Integer(), nullable=False),
        sa.Column("do_not_contact", sa.Boolean(), nullable=False),
        sa.Column("bounced_emails", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("next_action", sa.Text(), nullable=False),
        sa.Column("next_action_date", sa.Date(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_contacts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
    )
    op.create_index(
        op.f("ix_contacts_emails"),
        "contacts",
        ["emails"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_contacts_phones"),
        "contacts",
        ["phones"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_contacts_user_id"), "contacts", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_contacts_user_id_intent_score_id"),
        "contacts",
        ["user_id", "intent_score", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contacts_user_id_next_action_date"),
        "contacts",
        ["user_id", "next_action_date"],
        unique=False,
        postgresql_where="next_action_date IS NOT NULL",
    )
    op.create_index(
        op.f("ix_contacts_user_id_sort_name_id"),
        "contacts",
        ["user_id", "sort_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contacts_user_id_updated_at"), "contacts", ["user_id", "updated_at"], unique=False
    )
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "building", "ready", "failed", name="dataexportstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("file_ref", sa.Text(), nullable=True),
        sa.Column("size", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_data_exports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
        sa.UniqueConstraint("user_id", name=op.f("uq_data_exports_user_id")),
    )
    op.create_index(op.f("ix_data_exports_user_id"), "data_exports", ["user_id"], unique=False)
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "follow_up_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auto_send", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_follow_up_settings_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_follow_up_settings")),
        sa.UniqueConstraint("user_id", name=op.f("uq_follow_up_settings_user_id")),
    )
    op.create_index(
        op.f("ix_follow_up_settings_user_id"), "follow_up_settings", ["user_id"], unique=False
    )
    op.create_table(
        "integrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "crm_a",
                "crm_b",
                "notes",
                "drive",
                name="integrationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("secret", sa.Text(), nullable=False),
        sa.Column(
            "failure",
            sa.Enum(
                "integration_unreachable",
                "integration_throttled",
                "integration_unauthorized",
                "integration_rejected",
                "integration_full",
                name="connectorfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_import_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rejected_record_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_integrations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_integrations")),
        sa.UniqueConstraint("user_id", "kind", name=op.f("uq_integrations_user_id_kind")),
    )
    op.create_index(
        op.f("ix_integrations_next_sync_at"), "integrations", ["next_sync_at"], unique=False
    )
    op.create_index(op.f("ix_integrations_user_id"), "integrations", ["user_id"], unique=False)
    op.create_table(
        "invitation_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "accepted", "declined", name="participationstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_invitation_answers_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitation_answers")),
    )
    op.create_index(
        op.f("ix_invitation_answers_user_id"), "invitation_answers", ["user_id"], unique=False
    )
    op.create_table(
        "message_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_message_templates_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_templates")),
    )
    op.create_index(
        op.f("ix_message_templates_user_id"), "message_templates", ["user_id"], unique=False
    )
    op.create_table(
        "notification_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("muted_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_quiet_hours", sa.Boolean(), nullable=False),
        sa.Column("quiet_start", sa.Text(), nullable=False),
        sa.Column("quiet_end", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_settings_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_settings")),
        sa.UniqueConstraint("user_id", name=op.f("uq_notification_settings_user_id")),
    )
    op.create_index(
        op.f("ix_notification_settings_user_id"), "notification_settings", ["user_id"], unique=False
    )
    op.create_table(
        "oauth_flows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("google", "microsoft", name="oauthprovidername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "purpose",
            sa.Enum("mailbox", "calendar", name="oauthpurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("code_verifier", sa.Text(), nullable=False),
        sa.Column("return_url", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_oauth_flows_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_oauth_flows")),
        sa.UniqueConstraint("state", name=op.f("uq_oauth_flows_state")),
    )
    op.create_index(op.f("ix_oauth_flows_user_id"), "oauth_flows", ["user_id"], unique=False)
    op.create_table(
        "oauth_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("google", "microsoft", name="oauthprovidername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("account_address", sa.Text(), nullable=False),
        sa.Column("account_name", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_oauth_grants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_oauth_grants")),
    )
    op.create_index(
        op.f("ix_oauth_grants_account_address"), "oauth_grants", ["account_address"], unique=False
    )
    op.create_index(
        op.f("ix_oauth_grants_released_at"), "oauth_grants", ["released_at"], unique=False
    )
    op.create_index(op.f("ix_oauth_grants_user_id"), "oauth_grants", ["user_id"], unique=False)
    op.create_table(
        "passkey_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("value", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_passkey_challenges_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkey_challenges")),
    )
    op.create_index(
        op.f("ix_passkey_challenges_user_id"), "passkey_challenges", ["user_id"], unique=False
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "receptionists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("phone_number", sa.Text(), nullable=True),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "fr", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("greeting", sa.Text(), nullable=False),
        sa.Column("business_hours_text", sa.Text(), nullable=False),
        sa.Column("may_book", sa.Boolean(), nullable=False),
        sa.Column("transfer_rules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["phone_number"], ["phone_numbers.number"], name=op.f("fk_receptionists_phone_number")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_receptionists_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receptionists")),
        sa.UniqueConstraint("phone_number", name=op.f("uq_receptionists_phone_number")),
        sa.UniqueConstraint("user_id", name=op.f("uq_receptionists_user_id")),
    )
    op.create_index(op.f("ix_receptionists_user_id"), "receptionists", ["user_id"], unique=False)
    op.create_table(
        "registered_letters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sender_address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("pdf_ref", sa.Text(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("cost_cents", sa.Integer(), nullable=False),
        sa.Column("tariff_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "posted",
                "delivered",
                "returned",
                "failed",
                name="letterstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dispatch_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column("mailroom_note", sa.Text(), nullable=False),
        sa.Column("acknowledgement_ref", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_registered_letters_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registered_letters")),
    )
    op.create_index(
        op.f("ix_registered_letters_dispatch_due_at"),
        "registered_letters",
        ["dispatch_due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_registered_letters_user_id"), "registered_letters", ["user_id"], unique=False
    )
    op.create_table(
        "sms_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "sending",
                "sent",
                "failed",
                "expired",
                "opted_out",
                "over_allowance",
                name="smsstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sms_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_messages")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_sms_messages_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_sms_messages_due_at"),
        "sms_messages",
        ["due_at"],
        unique=False,
        postgresql_where="state = 'queued'",
    )
    op.create_index(op.f("ix_sms_messages_user_id"), "sms_messages", ["user_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "play_store", name="storename", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "plan",
            sa.Enum(
                "trial",
                "solo",
                "pro",
                "business",
                "expired",
                name="plan",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grace_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "tracking_consents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("is_allowed", sa.Boolean(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wording", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tracking_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracking_consents")),
        sa.UniqueConstraint(
            "user_id", "address", name=op.f("uq_tracking_consents_user_id_address")
        ),
    )
    op.create_index(
        op.f("ix_tracking_consents_user_id"), "tracking_consents", ["user_id"], unique=False
    )
    op.create_table(
        "tracking_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requires_consent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tracking_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracking_settings")),
        sa.UniqueConstraint("user_id", name=op.f("uq_tracking_settings_user_id")),
    )
    op.create_index(
        op.f("ix_tracking_settings_user_id"), "tracking_settings", ["user_id"], unique=False
    )
    op.create_table(
        "video_rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_video_rooms_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_video_rooms")),
        sa.UniqueConstraint("token", name=op.f("uq_video_rooms_token")),
    )
    op.create_index(op.f("ix_video_rooms_user_id"), "video_rooms", ["user_id"], unique=False)
    op.create_table(
        "calendar_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "google", "microsoft", "caldav", name="calendarkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("account", sa.Text(), nullable=False),
        sa.Column("server_url", sa.Text(), nullable=False),
        sa.Column("password", sa.Text(), nullable=False),
        sa.Column("oauth_grant_id", sa.Uuid(), nullable=True),
        sa.Column("is_destination", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "syncing",
                "ok",
                "auth_error",
                "unreachable",
                name="calendarstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["oauth_grant_id"],
            ["oauth_grants.id"],
            name=op.f("fk_calendar_connections_oauth_grant_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_calendar_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_connections")),
        sa.UniqueConstraint(
            "user_id",
            "kind",
            "account",
            "server_url",
            name=op.f("uq_calendar_connections_user_id_kind_account_server_url"),
        ),
    )
    op.create_index(
        op.f("ix_calendar_connections_next_sync_at"),
        "calendar_connections",
        ["next_sync_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calendar_connections_oauth_grant_id"),
        "calendar_connections",
        ["oauth_grant_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calendar_connections_user_id"), "calendar_connections", ["user_id"], unique=False
    )
    op.create_table(
        "contact_scores",
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_contact_scores_contact_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("contact_id", "day", name=op.f("pk_contact_scores")),
    )
    op.create_table(
        "mailboxes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "google", "microsoft", "imap", name="mailboxkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("signature", sa.Text(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("imap_host", sa.Text(), nullable=False),
        sa.Column("imap_port", sa.Integer(), nullable=False),
        sa.Column(
            "imap_tls",
            sa.Enum("implicit", "starttls", name="tlsmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("imap_username", sa.Text(), nullable=False),
        sa.Column("smtp_host", sa.Text(), nullable=False),
        sa.Column("smtp_port", sa.Integer(), nullable=False),
        sa.Column(
            "smtp_tls",
            sa.Enum("implicit", "starttls", name="tlsmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("smtp_username", sa.Text(), nullable=False),
        sa.Column("secret", sa.Text(), nullable=False),
        sa.Column("oauth_grant_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "syncing",
                "ok",
                "auth_error",
                "unreachable",
                name="mailboxstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failing_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_message_count", sa.Integer(), nullable=False),
        sa.Column("total_message_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["oauth_grant_id"],
            ["oauth_grants.id"],
            name=op.f("fk_mailboxes_oauth_grant_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mailboxes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mailboxes")),
        sa.UniqueConstraint("user_id", "address", name=op.f("uq_mailboxes_user_id_address")),
    )
    op.create_index(op.f("ix_mailboxes_next_sync_at"), "mailboxes", ["next_sync_at"], unique=False)
    op.create_index(
        op.f("ix_mailboxes_oauth_grant_id"), "mailboxes", ["oauth_grant_id"], unique=False
    )
    op.create_index(op.f("ix_mailboxes_user_id"), "mailboxes", ["user_id"], unique=False)
    op.create_table(
        "oauth_access_tokens",
        sa.Column("grant_id", sa.Uuid(), nullable=False),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["grant_id"],
            ["oauth_grants.id"],
            name=op.f("fk_oauth_access_tokens_grant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("grant_id", "scope", name=op.f("pk_oauth_access_tokens")),
    )
    op.create_table(
        "remote_records",
        sa.Column("integration_id", sa.Uuid(), nullable=False),
        sa.Column("local_id", sa.Uuid(), nullable=False),
        sa.Column("remote_id", sa.Text(), nullable=True),
        sa.Column("synced_version", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_rejected", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["integration_id"],
            ["integrations.id"],
            name=op.f("fk_remote_records_integration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("integration_id", "local_id", name=op.f("pk_remote_records")),
    )
    op.create_index(
        op.f("ix_remote_records_remote_id"), "remote_records", ["remote_id"], unique=False
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "video_participants",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["room_id"],
            ["video_rooms.id"],
            name=op.f("fk_video_participants_room_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_video_participants")),
    )
    op.create_index(
        op.f("ix_video_participants_room_id"), "video_participants", ["room_id"], unique=False
    )
    op.create_table(
        "analysis_schedules",
        sa.Column("mailbox_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["mailbox_id"],
            ["mailboxes.id"],
            name=op.f("fk_analysis_schedules_mailbox_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("mailbox_id", name=op.f("pk_analysis_schedules")),
    )
    op.create_index(
        op.f("ix_analysis_schedules_due_at"), "analysis_schedules", ["due_at"], unique=False
    )
    op.create_table(
        "calendar_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("mailbox_id", sa.Uuid(), nullable=True),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("REQUEST", "CANCEL", "REPLY", name="itipmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("calendar_content", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["mailbox_id"],
            ["mailboxes.id"],
            name=op.f("fk_calendar_mails_mailbox_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_mails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_mails")),
    )
    op.create_index(op.f("ix_calendar_mails_due_at"), "calendar_mails", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_calendar_mails_mailbox_id"), "calendar_mails", ["mailbox_id"], unique=False
    )
    op.create_index(op.f("ix_calendar_mails_user_id"), "calendar_mails", ["user_id"], unique=False)
    op.create_table(
        "folders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mailbox_id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "inbox",
                "sent",
                "drafts",
                "archive",
                "spam",
                "trash",
                name="folderrole",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("is_pending_creation", sa.Boolean(), nullable=False),
        sa.Column("uid_validity", sa.BigInteger(), nullable=True),
        sa.Column("uid_next", sa.BigInteger(), nullable=True),
        sa.Column("highest_modseq", sa.BigInteger(), nullable=True),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("needs_full_scan", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["mailbox_id"], ["mailboxes.id"], name=op.f("fk_folders_mailbox_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_folders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_folders")),
        sa.UniqueConstraint("mailbox_id", "path", name=op.f("uq_folders_mailbox_id_path")),
    )
    op.create_index(op.f("ix_folders_user_id"), "folders", ["user_id"], unique=False)
    op.create_table(
        "synced_calendars",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("is_writable", sa.Boolean(), nullable=False),
        sa.Column("sync_token", sa.Text(), nullable=True),
        sa.Column("full_sync_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["calendar_connections.id"],
            name=op.f("fk_synced_calendars_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_synced_calendars_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_synced_calendars")),
        sa.UniqueConstraint(
            "connection_id",
            "external_id",
            name=op.f("uq_synced_calendars_connection_id_external_id"),
        ),
    )
    op.create_index(
        op.f("ix_synced_calendars_user_id"), "synced_calendars", ["user_id"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mailbox_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("snippet", sa.Text(), nullable=False),
        sa.Column("participants", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "correspondent_address",
            sa.Text(),
            sa.Computed("left(coalesce(participants -> 0 ->> 'address', ''), 320)", persisted=True),
            nullable=False,
        ),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("unread", sa.Boolean(), nullable=False),
        sa.Column("starred", sa.Boolean(), nullable=False),
        sa.Column("has_attachments", sa.Boolean(), nullable=False),
        sa.Column("is_newsletter", sa.Boolean(), nullable=False),
        sa.Column("is_last_sent_by_user", sa.Boolean(), nullable=False),
        sa.Column("folder_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("folder_roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_kept_in_inbox", sa.Boolean(), nullable=False),
        sa.Column("snoozed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("snooze_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "listed_at",
            sa.DateTime(timezone=True),
            sa.Computed("GREATEST(last_message_at, snooze_ended_at)", persisted=True),
            nullable=False,
        ),
        sa.Column("intent_score", sa.Integer(), nullable=False),
        sa.Column(
            "sentiment",
            sa.Enum(
                "positive", "neutral", "negative", name="sentiment", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "intent_score BETWEEN 0 AND 100", name=op.f("ck_threads_intent_score_range")
        ),
        sa.ForeignKeyConstraint(
            ["mailbox_id"], ["mailboxes.id"], name=op.f("fk_threads_mailbox_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
    )
    op.create_index(
        "ix_threads_archive",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "(folder_roles && '{archive}') AND NOT (folder_roles && '{inbox}')"
        ),
    )
    op.create_index(
        "ix_threads_hot",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text("intent_score >= 70"),
    )
    op.create_index(
        "ix_threads_inbox",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "(folder_roles && '{inbox}') AND snoozed_until IS NULL AND NOT is_newsletter"
        ),
    )
    op.create_index(
        "ix_threads_inbox_unread",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "(folder_roles && '{inbox}') AND snoozed_until IS NULL AND NOT is_newsletter AND unread"
        ),
    )
    op.create_index(op.f("ix_threads_mailbox_id"), "threads", ["mailbox_id"], unique=False)
    op.create_index(
        "ix_threads_newsletters",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "(folder_roles && '{inbox}') AND snoozed_until IS NULL AND is_newsletter"
        ),
    )
    op.create_index(
        "ix_threads_sent",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text("folder_roles && '{sent}'"),
    )
    op.create_index(
        "ix_threads_snoozed",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text("snoozed_until IS NOT NULL"),
    )
    op.create_index(
        "ix_threads_spam",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text("folder_roles && '{spam}'"),
    )
    op.create_index(
        "ix_threads_starred",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "((folder_roles && '{inbox}') OR NOT (folder_roles && '{spam,trash}')) AND starred"
        ),
    )
    op.create_index(
        "ix_threads_trash",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where=sa.text("folder_roles && '{trash}'"),
    )
    op.create_index(
        "ix_threads_unread",
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
        postgresql_where="unread",
    )
    op.create_index(op.f("ix_threads_user_id"), "threads", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_threads_user_id_correspondent_address"),
        "threads",
        ["user_id", "correspondent_address"],
        unique=False,
    )
    op.create_index(
        op.f("ix_threads_user_id_listed_at_id"),
        "threads",
        ["user_id", "listed_at", "id"],
        unique=False,
    )
    op.create_table(
        "unsubscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mailbox_id", sa.Uuid(), nullable=False),
        sa.Column("sender_address", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["mailbox_id"],
            ["mailboxes.id"],
            name=op.f("fk_unsubscriptions_mailbox_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_unsubscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unsubscriptions")),
    )
    op.create_index(
        op.f("ix_unsubscriptions_mailbox_id_sender_address"),
        "unsubscriptions",
        ["mailbox_id", "sender_address"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unsubscriptions_user_id"), "unsubscriptions", ["user_id"], unique=False
    )
    op.create_table(
        "ai_activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("assistant_label", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "summarize",
                "draft",
                "translate",
                "answer_question",
                "analyze",
                "draft_follow_up",
                "write_briefing",
                "search_mail",
                "read_thread",
                "list_contacts",
                "list_deals",
                "list_follow_ups",
                "save_draft",
                "send_email",
                "archive_thread",
                "move_deal",
                name="aiactivitykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "done",
                "failed",
                "proposed",
                "confirmed",
                "declined",
                "refused",
                name="aiactivityoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_ai_activities_thread_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_activities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_activities")),
    )
    op.create_index(
        op.f("ix_ai_activities_thread_id"), "ai_activities", ["thread_id"], unique=False
    )
    op.create_index(op.f("ix_ai_activities_user_id"), "ai_activities", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_ai_activities_user_id_created_at_id"),
        "ai_activities",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "backfill_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("mailbox_id", sa.Uuid(), nullable=False),
        sa.Column("folder_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("uids", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["folder_id"],
            ["folders.id"],
            name=op.f("fk_backfill_batches_folder_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["mailbox_id"],
            ["mailboxes.id"],
            name=op.f("fk_backfill_batches_mailbox_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_backfill_batches")),
    )
    op.create_index(
        op.f("ix_backfill_batches_folder_id"), "backfill_batches", ["folder_id"], unique=False
    )
    op.create_index(
        op.f("ix_backfill_batches_mailbox_id"), "backfill_batches", ["mailbox_id"], unique=False
    )
    op.create_table(
        "cached_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("answer", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_cached_answers_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cached_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cached_answers")),
    )
    op.create_index(
        op.f("ix_cached_answers_thread_id"), "cached_answers", ["thread_id"], unique=False
    )
    op.create_index(op.f("ix_cached_answers_user_id"), "cached_answers", ["user_id"], unique=False)
    op.create_table(
        "chat_conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_chat_conversations_thread_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_chat_conversations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_conversations")),
    )
    op.create_index(
        op.f("ix_chat_conversations_thread_id"), "chat_conversations", ["thread_id"], unique=False
    )
    op.create_index(
        op.f("ix_chat_conversations_user_id"), "chat_conversations", ["user_id"], unique=False
    )
    op.create_table(
        "deals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("value", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "new",
                "contacted",
                "qualified",
                "proposal",
                "won",
                "lost",
                name="dealstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("next_action", sa.Text(), nullable=False),
        sa.Column("next_action_date", sa.Date(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(stage IN ('won', 'lost')) = (closed_at IS NOT NULL)", name=op.f("ck_deals_closed_at")
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_deals_contact_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_deals_thread_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deals")),
    )
    op.create_index(op.f("ix_deals_contact_id"), "deals", ["contact_id"], unique=False)
    op.create_index(op.f("ix_deals_thread_id"), "deals", ["thread_id"], unique=False)
    op.create_index(op.f("ix_deals_user_id"), "deals", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_deals_user_id_stage_position"),
        "deals",
        ["user_id", "stage", "position"],
        unique=False,
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "manual",
                "booking",
                "receptionist",
                "external",
                name="eventsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("is_busy", sa.Boolean(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("video_room_id", sa.Uuid(), nullable=True),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("attendee_name", sa.Text(), nullable=False),
        sa.Column("attendee_email", sa.Text(), nullable=True),
        sa.Column("attendee_phone", sa.Text(), nullable=True),
        sa.Column(
            "attendee_locale",
            sa.Enum("en", "fr", name="locale", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("attendee_timezone", sa.Text(), nullable=True),
        sa.Column("organizer_email", sa.Text(), nullable=True),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("booking_token", sa.Text(), nullable=True),
        sa.Column("reserved_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("calendar_id", sa.Uuid(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("external_series_id", sa.Text(), nullable=True),
        sa.Column("external_uids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_recurring", sa.Boolean(), nullable=False),
        sa.Column("is_editable", sa.Boolean(), nullable=False),
        sa.Column("needs_export", sa.Boolean(), nullable=False),
        sa.Column("is_export_refused", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text("tstzrange(start, reserved_until)"), "&&"),
            where=sa.text("reserved_until IS NOT NULL"),
            using="gist",
            name="ex_events_double_booking",
        ),
        sa.CheckConstraint('start <= "end"', name=op.f("ck_events_time_order")),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["synced_calendars.id"],
            name=op.f("fk_events_calendar_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_events_contact_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_events_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_room_id"],
            ["video_rooms.id"],
            name=op.f("fk_events_video_room_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("booking_token", name=op.f("uq_events_booking_token")),
    )
    op.create_index(
        op.f("ix_events_calendar_id_external_id"),
        "events",
        ["calendar_id", "external_id"],
        unique=False,
    )
    op.create_index(op.f("ix_events_contact_id"), "events", ["contact_id"], unique=False)
    op.create_index(
        "ix_events_needs_export",
        "events",
        ["user_id"],
        unique=False,
        postgresql_where="needs_export",
    )
    op.create_index(op.f("ix_events_user_id"), "events", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_events_user_id_end_start"), "events", ["user_id", "end", "start"], unique=False
    )
    op.create_index(op.f("ix_events_video_room_id"), "events", ["video_room_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mailbox_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Text(), nullable=False),
        sa.Column("message_id_header", sa.Text(), nullable=True),
        sa.Column("rewritten_message_id", sa.Text(), nullable=True),
        sa.Column("reference_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("subject_key", sa.Text(), nullable=False),
        sa.Column("is_unlinked_reply", sa.Boolean(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("from_address", sa.Text(), nullable=False),
        sa.Column("from_name", sa.Text(), nullable=False),
        sa.Column("to", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cc", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("bcc", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reply_to", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("snippet", sa.Text(), nullable=False),
        sa.Column("body_text", sa.Text(), nullable=False),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("word_hashes", sa.LargeBinary(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "human",
                "newsletter",
                "notification",
                "auto_reply",
                "bounce",
                "delay",
                "read_receipt",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("list_unsubscribe", sa.Text(), nullable=True),
        sa.Column("list_unsubscribe_post", sa.Text(), nullable=True),
        sa.Column("failed_recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_permanent_failure", sa.Boolean(), nullable=False),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.Column("is_expunged", sa.Boolean(), nullable=False),
        sa.Column("sent_by_user", sa.Boolean(), nullable=False),
        sa.Column("unread", sa.Boolean(), nullable=False),
        sa.Column("starred", sa.Boolean(), nullable=False),
        sa.Column("tracked", sa.Boolean(), nullable=False),
        sa.Column("encrypted", sa.Boolean(), nullable=False),
        sa.Column(
            "send_state",
            sa.Enum(
                "queued",
                "sending",
                "sent",
                "failed",
                name="sendstate",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["mailbox_id"],
            ["mailboxes.id"],
            name=op.f("fk_messages_mailbox_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "mailbox_id", "provider_id", name=op.f("uq_messages_mailbox_id_provider_id")
        ),
    )
    op.create_index(
        "ix_messages_expunged",
        "messages",
        ["mailbox_id"],
        unique=False,
        postgresql_where=sa.text("is_expunged"),
    )
    op.create_index(
        op.f("ix_messages_mailbox_id_subject_key_sent_at"),
        "messages",
        ["mailbox_id", "subject_key", "sent_at"],
        unique=False,
    )
    op.create_index(
        "ix_messages_outgoing",
        "messages",
        ["mailbox_id"],
        unique=False,
        postgresql_where=sa.text("send_state IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_sent",
        "messages",
        ["mailbox_id", "sent_at"],
        unique=False,
        postgresql_where=sa.text("sent_by_user"),
    )
    op.create_index(
        "ix_messages_sent_by_user",
        "messages",
        ["user_id", "sent_at"],
        unique=False,
        postgresql_where="sent_by_user",
    )
    op.create_index(
        op.f("ix_messages_thread_id_sent_at"), "messages", ["thread_id", "sent_at"], unique=False
    )
    op.create_index(
        "ix_messages_unlinked",
        "messages",
        ["mailbox_id"],
        unique=False,
        postgresql_where=sa.text("is_unlinked_reply"),
    )
    op.create_index(op.f("ix_messages_user_id"), "messages", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_messages_user_id_search_vector"),
        "messages",
        ["user_id", "search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "thread_references",
        sa.Column("mailbox_id", sa.Uuid(), nullable=False),
        sa.Column("message_id_header", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["mailbox_id"],
            ["mailboxes.id"],
            name=op.f("fk_thread_references_mailbox_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_references_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "mailbox_id", "message_id_header", name=op.f("pk_thread_references")
        ),
    )
    op.create_index(
        op.f("ix_thread_references_thread_id"), "thread_references", ["thread_id"], unique=False
    )
    op.create_table(
        "thread_scores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("adjustment", sa.Integer(), nullable=False),
        sa.Column("adjustment_reason", sa.Text(), nullable=False),
        sa.Column("is_hot_alert_pending", sa.Boolean(), nullable=False),
        sa.Column("next_decay_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "adjustment BETWEEN -20 AND 20", name=op.f("ck_thread_scores_adjustment_range")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_scores_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_thread_scores_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_thread_scores")),
        sa.UniqueConstraint("thread_id", name=op.f("uq_thread_scores_thread_id")),
    )
    op.create_index(
        op.f("ix_thread_scores_next_decay_at"), "thread_scores", ["next_decay_at"], unique=False
    )
    op.create_index(
        "ix_thread_scores_pending_alerts",
        "thread_scores",
        ["thread_id"],
        unique=False,
        postgresql_where="is_hot_alert_pending",
    )
    op.create_index(op.f("ix_thread_scores_user_id"), "thread_scores", ["user_id"], unique=False)
    op.create_table(
        "action_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "send_email",
                "archive_thread",
                "move_deal",
                name="proposalkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "confirmed",
                "declined",
                name="proposalstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("assistant_token_id", sa.Uuid(), nullable=True),
        sa.Column("assistant_label", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("mailbox_id", sa.Uuid(), nullable=True),
        sa.Column("to", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column(
            "stage",
            sa.Enum(
                "new",
                "contacted",
                "qualified",
                "proposal",
                "won",
                "lost",
                name="dealstage",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assistant_token_id"],
            ["assistant_tokens.id"],
            name=op.f("fk_action_proposals_assistant_token_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["deal_id"], ["deals.id"], name=op.f("fk_action_proposals_deal_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["mailbox_id"],
            ["mailboxes.id"],
            name=op.f("fk_action_proposals_mailbox_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_action_proposals_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_action_proposals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_action_proposals")),
    )
    op.create_index(
        op.f("ix_action_proposals_assistant_token_id"),
        "action_proposals",
        ["assistant_token_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_action_proposals_deal_id"), "action_proposals", ["deal_id"], unique=False
    )
    op.create_index(
        op.f("ix_action_proposals_mailbox_id"), "action_proposals", ["mailbox_id"], unique=False
    )
    op.create_index(
        op.f("ix_action_proposals_thread_id"), "action_proposals", ["thread_id"], unique=False
    )
    op.create_index(
        op.f("ix_action_proposals_user_id"), "action_proposals", ["user_id"], unique=False
    )
    op.create_table(
        "analyzed_messages",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_analyzed_messages_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_analyzed_messages")),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("content_id", sa.Text(), nullable=True),
        sa.Column("is_inline", sa.Boolean(), nullable=False),
        sa.Column("part_number", sa.Text(), nullable=True),
        sa.Column("transfer_encoding", sa.Text(), nullable=True),
        sa.Column("file_ref", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_attachments_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attachments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_message_id"), "attachments", ["message_id"], unique=False)
    op.create_index(op.f("ix_attachments_user_id"), "attachments", ["user_id"], unique=False)
    op.create_table(
        "briefing_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hot_thread",
                "overdue_follow_up",
                "stale_deal",
                name="briefingitemkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open", "done", "dismissed", name="briefingitemstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_briefing_items_contact_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["deal_id"], ["deals.id"], name=op.f("fk_briefing_items_deal_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_briefing_items_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_briefing_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_briefing_items")),
        sa.UniqueConstraint(
            "user_id", "date", "position", name=op.f("uq_briefing_items_user_id_date_position")
        ),
    )
    op.create_index(
        op.f("ix_briefing_items_contact_id"), "briefing_items", ["contact_id"], unique=False
    )
    op.create_index(op.f("ix_briefing_items_deal_id"), "briefing_items", ["deal_id"], unique=False)
    op.create_index(
        op.f("ix_briefing_items_thread_id"), "briefing_items", ["thread_id"], unique=False
    )
    op.create_index(op.f("ix_briefing_items_user_id"), "briefing_items", ["user_id"], unique=False)
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("from_number", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "answered",
                "booked",
                "voicemail",
                "transferred",
                name="calloutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("turns", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dialogue_state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("voicemail_audio_ref", sa.Text(), nullable=True),
        sa.Column("voicemail_seconds", sa.Integer(), nullable=False),
        sa.Column("voicemail_levels", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("voicemail_transcript", sa.Text(), nullable=True),
        sa.Column("voicemail_mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_calls_contact_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_calls_event_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calls_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(op.f("ix_calls_contact_id"), "calls", ["contact_id"], unique=False)
    op.create_index(op.f("ix_calls_event_id"), "calls", ["event_id"], unique=False)
    op.create_index(
        "ix_calls_unfinished",
        "calls",
        ["started_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_finished"),
    )
    op.create_index(op.f("ix_calls_user_id"), "calls", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_calls_user_id_started_at_id"),
        "calls",
        ["user_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_voicemail_mail_due_at"), "calls", ["voicemail_mail_due_at"], unique=False
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_scheduled", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "auth_failed",
                "unreachable",
                "message_refused",
                "recipients_refused",
                "partly_refused",
                "unconfirmed",
                "mailbox_inactive",
                "plan_expired",
                "internal_error",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("provider_reply", sa.Text(), nullable=False),
        sa.Column("refused_recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sent_copy_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("linked_attachment_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_ai_written", sa.Boolean(), nullable=False),
        sa.Column("calendar_method", sa.Text(), nullable=True),
        sa.Column("calendar_content", sa.Text(), nullable=True),
        sa.Column("source_message_id", sa.Uuid(), nullable=True),
        sa.Column("is_forward", sa.Boolean(), nullable=False),
        sa.Column("schedule_follow_up", sa.Boolean(), nullable=False),
        sa.Column("authored_html_length", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_deliveries_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deliveries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
        sa.UniqueConstraint("message_id", name=op.f("uq_deliveries_message_id")),
    )
    op.create_index(op.f("ix_deliveries_due_at"), "deliveries", ["due_at"], unique=False)
    op.create_index(
        "ix_deliveries_outbox",
        "deliveries",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL OR failure_reason IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_deliveries_sent_copy_due_at"), "deliveries", ["sent_copy_due_at"], unique=False
    )
    op.create_index(op.f("ix_deliveries_user_id"), "deliveries", ["user_id"], unique=False)
    op.create_table(
        "drafts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mailbox_id", sa.Uuid(), nullable=False),
        sa.Column("source_message_id", sa.Uuid(), nullable=True),
        sa.Column("is_forward", sa.Boolean(), nullable=False),
        sa.Column("includes_quote", sa.Boolean(), nullable=False),
        sa.Column("to", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cc", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("bcc", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("tracked", sa.Boolean(), nullable=False),
        sa.Column("schedule_follow_up", sa.Boolean(), nullable=False),
        sa.Column("encrypted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["mailbox_id"], ["mailboxes.id"], name=op.f("fk_drafts_mailbox_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["source_message_id"],
            ["messages.id"],
            name=op.f("fk_drafts_source_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_drafts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drafts")),
    )
    op.create_index(op.f("ix_drafts_mailbox_id"), "drafts", ["mailbox_id"], unique=False)
    op.create_index(
        op.f("ix_drafts_source_message_id"), "drafts", ["source_message_id"], unique=False
    )
    op.create_index(op.f("ix_drafts_user_id"), "drafts", ["user_id"], unique=False)
    op.create_table(
        "follow_ups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_addresses", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "sent",
                "cancelled",
                "skipped_reply",
                name="followupstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "user",
                "bounce",
                "meeting_booked",
                "deal_closed",
                "do_not_contact",
                name="cancelreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("delay_days", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("draft_body", sa.Text(), nullable=False),
        sa.Column(
            "draft_author",
            sa.Enum("template", "ai", "user", name="draftauthor", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("redraft_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("attempt BETWEEN 1 AND 3", name=op.f("ck_follow_ups_attempt_range")),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_follow_ups_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_follow_ups_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_follow_ups_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_follow_ups")),
    )
    op.create_index(
        "ix_follow_ups_due",
        "follow_ups",
        ["due_at"],
        unique=False,
        postgresql_where="state IN ('pending', 'approved')",
    )
    op.create_index(op.f("ix_follow_ups_message_id"), "follow_ups", ["message_id"], unique=False)
    op.create_index(op.f("ix_follow_ups_redraft_at"), "follow_ups", ["redraft_at"], unique=False)
    op.create_index(op.f("ix_follow_ups_thread_id"), "follow_ups", ["thread_id"], unique=False)
    op.create_index(op.f("ix_follow_ups_user_id"), "follow_ups", ["user_id"], unique=False)
    op.create_index(
        "uq_follow_ups_open",
        "follow_ups",
        ["thread_id"],
        unique=True,
        postgresql_where="state IN ('pending', 'approved')",
    )
    op.create_table(
        "message_locations",
        sa.Column("folder_id", sa.Uuid(), nullable=False),
        sa.Column("uid", sa.BigInteger(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("unread", sa.Boolean(), nullable=False),
        sa.Column("starred", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("label_folder_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["folder_id"],
            ["folders.id"],
            name=op.f("fk_message_locations_folder_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_message_locations_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("folder_id", "uid", name=op.f("pk_message_locations")),
    )
    op.create_index(
        op.f("ix_message_locations_message_id"), "message_locations", ["message_id"], unique=False
    )
    op.create_table(
        "pending_operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mailbox_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "unread", "starred", "move", name="operationkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("folder_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["mailbox_id"],
            ["mailboxes.id"],
            name=op.f("fk_pending_operations_mailbox_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_pending_operations_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_pending_operations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_operations")),
        sa.UniqueConstraint(
            "message_id", "kind", name=op.f("uq_pending_operations_message_id_kind")
        ),
    )
    op.create_index(
        op.f("ix_pending_operations_mailbox_id"), "pending_operations", ["mailbox_id"], unique=False
    )
    op.create_index(
        op.f("ix_pending_operations_user_id"), "pending_operations", ["user_id"], unique=False
    )
    op.create_table(
        "secure_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("cipher_ref", sa.Text(), nullable=False),
        sa.Column("content_key", sa.Text(), nullable=False),
        sa.Column("pin_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempts", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "failed_attempts BETWEEN 0 AND 5", name=op.f("ck_secure_messages_attempt_range")
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_secure_messages_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_secure_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_secure_messages")),
        sa.UniqueConstraint("message_id", name=op.f("uq_secure_messages_message_id")),
        sa.UniqueConstraint("token", name=op.f("uq_secure_messages_token")),
    )
    op.create_index(
        op.f("ix_secure_messages_user_id"), "secure_messages", ["user_id"], unique=False
    )
    op.create_table(
        "tracked_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("consent_token", sa.Text(), nullable=False),
        sa.Column("instrumented_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_tracked_messages_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tracked_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracked_messages")),
        sa.UniqueConstraint("consent_token", name=op.f("uq_tracked_messages_consent_token")),
        sa.UniqueConstraint("message_id", name=op.f("uq_tracked_messages_message_id")),
    )
    op.create_index(
        op.f("ix_tracked_messages_user_id"), "tracked_messages", ["user_id"], unique=False
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="chatrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "streaming",
                "complete",
                "failed",
                name="chatmessagestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("citations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("proposal_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["chat_conversations.id"],
            name=op.f("fk_chat_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["proposal_id"],
            ["action_proposals.id"],
            name=op.f("fk_chat_messages_proposal_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "conversation_id", "position", name=op.f("uq_chat_messages_conversation_id_position")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_at"),
        "chat_messages",
        ["at"],
        unique=False,
        postgresql_where="state IN ('queued', 'streaming')",
    )
    op.create_index(
        op.f("ix_chat_messages_proposal_id"), "chat_messages", ["proposal_id"], unique=False
    )
    op.create_index(op.f("ix_chat_messages_user_id"), "chat_messages", ["user_id"], unique=False)
    op.create_table(
        "tracked_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "open",
                "click",
                "attachment_view",
                name="trackingeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("target_url", sa.Text(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["attachments.id"],
            name=op.f("fk_tracked_links_attachment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_tracked_links_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tracked_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracked_links")),
        sa.UniqueConstraint("token", name=op.f("uq_tracked_links_token")),
    )
    op.create_index(
        op.f("ix_tracked_links_attachment_id"), "tracked_links", ["attachment_id"], unique=False
    )
    op.create_index(
        op.f("ix_tracked_links_message_id"), "tracked_links", ["message_id"], unique=False
    )
    op.create_index(op.f("ix_tracked_links_user_id"), "tracked_links", ["user_id"], unique=False)
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("draft_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("is_link", sa.Boolean(), nullable=False),
        sa.Column("file_ref", sa.Text(), nullable=False),
        sa.Column("content_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["draft_id"], ["drafts.id"], name=op.f("fk_uploads_draft_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_uploads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_draft_id"), "uploads", ["draft_id"], unique=False)
    op.create_index(op.f("ix_uploads_user_id"), "uploads", ["user_id"], unique=False)
    op.create_table(
        "tracking_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "open",
                "click",
                "attachment_view",
                name="trackingeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "classification",
            sa.Enum(
                "human",
                "privacy_proxy",
                "automated",
                name="trackingclassification",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_agent", sa.Text(), nullable=False),
        sa.Column("ip_country", sa.Text(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("is_alert_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["tracked_links.id"],
            name=op.f("fk_tracking_events_link_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_tracking_events_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tracking_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracking_events")),
    )
    op.create_index(
        op.f("ix_tracking_events_link_id"), "tracking_events", ["link_id"], unique=False
    )
    op.create_index(
        op.f("ix_tracking_events_message_id_at"),
        "tracking_events",
        ["message_id", "at"],
        unique=False,
    )
    op.create_index(
        "ix_tracking_events_pending_alerts",
        "tracking_events",
        ["at"],
        unique=False,
        postgresql_where="is_alert_pending",
    )
    op.create_index(
        op.f("ix_tracking_events_user_id"), "tracking_events", ["user_id"], unique=False
    )
    op.create_index(
        op.f("ix_tracking_events_user_id_at_id"),
        "tracking_events",
        ["user_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "tracking_requests",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "classification",
            sa.Enum(
                "human",
                "privacy_proxy",
                "automated",
                name="trackingclassification",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_agent", sa.Text(), nullable=False),
        sa.Column("ip_country", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["tracked_links.id"],
            name=op.f("fk_tracking_requests_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracking_requests")),
    )
    op.create_index(
        op.f("ix_tracking_requests_link_id"), "tracking_requests", ["link_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_tracking_requests_link_id"), table_name="tracking_requests")
    op.drop_table("tracking_requests")
    op.drop_index(op.f("ix_tracking_events_user_id_at_id"), table_name="tracking_events")
    op.drop_index(op.f("ix_tracking_events_user_id"), table_name="tracking_events")
    op.drop_index(
        "ix_tracking_events_pending_alerts",
        table_name="tracking_events",
        postgresql_where="is_alert_pending",
    )
    op.drop_index(op.f("ix_tracking_events_message_id_at"), table_name="tracking_events")
    op.drop_index(op.f("ix_tracking_events_link_id"), table_name="tracking_events")
    op.drop_table("tracking_events")
    op.drop_index(op.f("ix_uploads_user_id"), table_name="uploads")
    op.drop_index(op.f("ix_uploads_draft_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(op.f("ix_tracked_links_user_id"), table_name="tracked_links")
    op.drop_index(op.f("ix_tracked_links_message_id"), table_name="tracked_links")
    op.drop_index(op.f("ix_tracked_links_attachment_id"), table_name="tracked_links")
    op.drop_table("tracked_links")
    op.drop_index(op.f("ix_chat_messages_user_id"), table_name="chat_messages")
    op.drop_index(op.f("ix_chat_messages_proposal_id"), table_name="chat_messages")
    op.drop_index(
        op.f("ix_chat_messages_at"),
        table_name="chat_messages",
        postgresql_where="state IN ('queued', 'streaming')",
    )
    op.drop_table("chat_messages")
    op.drop_index(op.f("ix_tracked_messages_user_id"), table_name="tracked_messages")
    op.drop_table("tracked_messages")
    op.drop_index(op.f("ix_secure_messages_user_id"), table_name="secure_messages")
    op.drop_table("secure_messages")
    op.drop_index(op.f("ix_pending_operations_user_id"), table_name="pending_operations")
    op.drop_index(op.f("ix_pending_operations_mailbox_id"), table_name="pending_operations")
    op.drop_table("pending_operations")
    op.drop_index(op.f("ix_message_locations_message_id"), table_name="message_locations")
    op.drop_table("message_locations")
    op.drop_index(
        "uq_follow_ups_open",
        table_name="follow_ups",
        postgresql_where="state IN ('pending', 'approved')",
    )
    op.drop_index(op.f("ix_follow_ups_user_id"), table_name="follow_ups")
    op.drop_index(op.f("ix_follow_ups_thread_id"), table_name="follow_ups")
    op.drop_index(op.f("ix_follow_ups_redraft_at"), table_name="follow_ups")
    op.drop_index(op.f("ix_follow_ups_message_id"), table_name="follow_ups")
    op.drop_index(
        "ix_follow_ups_due",
        table_name="follow_ups",
        postgresql_where="state IN ('pending', 'approved')",
    )
    op.drop_table("follow_ups")
    op.drop_index(op.f("ix_drafts_user_id"), table_name="drafts")
    op.drop_index(op.f("ix_drafts_source_message_id"), table_name="drafts")
    op.drop_index(op.f("ix_drafts_mailbox_id"), table_name="drafts")
    op.drop_table("drafts")
    op.drop_index(op.f("ix_deliveries_user_id"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_sent_copy_due_at"), table_name="deliveries")
    op.drop_index(
        "ix_deliveries_outbox",
        table_name="deliveries",
        postgresql_where=sa.text("due_at IS NOT NULL OR failure_reason IS NOT NULL"),
    )
    op.drop_index(op.f("ix_deliveries_due_at"), table_name="deliveries")
    op.drop_table("deliveries")
    op.drop_index(op.f("ix_calls_voicemail_mail_due_at"), table_name="calls")
    op.drop_index(op.f("ix_calls_user_id_started_at_id"), table_name="calls")
    op.drop_index(op.f("ix_calls_user_id"), table_name="calls")
    op.drop_index(
        "ix_calls_unfinished", table_name="calls", postgresql_where=sa.text("NOT is_finished")
    )
    op.drop_index(op.f("ix_calls_event_id"), table_name="calls")
    op.drop_index(op.f("ix_calls_contact_id"), table_name="calls")
    op.drop_table("calls")
    op.drop_index(op.f("ix_briefing_items_user_id"), table_name="briefing_items")
    op.drop_index(op.f("ix_briefing_items_thread_id"), table_name="briefing_items")
    op.drop_index(op.f("ix_briefing_items_deal_id"), table_name="briefing_items")
    op.drop_index(op.f("ix_briefing_items_contact_id"), table_name="briefing_items")
    op.drop_table("briefing_items")
    op.drop_index(op.f("ix_attachments_user_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_message_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_table("analyzed_messages")
    op.drop_index(op.f("ix_action_proposals_user_id"), table_name="action_proposals")
    op.drop_index(op.f("ix_action_proposals_thread_id"), table_name="action_proposals")
    op.drop_index(op.f("ix_action_proposals_mailbox_id"), table_name="action_proposals")
    op.drop_index(op.f("ix_action_proposals_deal_id"), table_name="action_proposals")
    op.drop_index(op.f("ix_action_proposals_assistant_token_id"), table_name="action_proposals")
    op.drop_table("action_proposals")
    op.drop_index(op.f("ix_thread_scores_user_id"), table_name="thread_scores")
    op.drop_index(
        "ix_thread_scores_pending_alerts",
        table_name="thread_scores",
        postgresql_where="is_hot_alert_pending",
    )
    op.drop_index(op.f("ix_thread_scores_next_decay_at"), table_name="thread_scores")
    op.drop_table("thread_scores")
    op.drop_index(op.f("ix_thread_references_thread_id"), table_name="thread_references")
    op.drop_table("thread_references")
    op.drop_index(
        op.f("ix_messages_user_id_search_vector"), table_name="messages", postgresql_using="gin"
    )
    op.drop_index(op.f("ix_messages_user_id"), table_name="messages")
    op.drop_index(
        "ix_messages_unlinked", table_name="messages", postgresql_where=sa.text("is_unlinked_reply")
    )
    op.drop_index(op.f("ix_messages_thread_id_sent_at"), table_name="messages")
    op.drop_index(
        "ix_messages_sent_by_user", table_name="messages", postgresql_where="sent_by_user"
    )
    op.drop_index(
        "ix_messages_sent", table_name="messages", postgresql_where=sa.text("sent_by_user")
    )
    op.drop_index(
        "ix_messages_outgoing",
        table_name="messages",
        postgresql_where=sa.text("send_state IS NOT NULL"),
    )
    op.drop_index(op.f("ix_messages_mailbox_id_subject_key_sent_at"), table_name="messages")
    op.drop_index(
        "ix_messages_expunged", table_name="messages", postgresql_where=sa.text("is_expunged")
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_events_video_room_id"), table_name="events")
    op.drop_index(op.f("ix_events_user_id_end_start"), table_name="events")
    op.drop_index(op.f("ix_events_user_id"), table_name="events")
    op.drop_index("ix_events_needs_export", table_name="events", postgresql_where="needs_export")
    op.drop_index(op.f("ix_events_contact_id"), table_name="events")
    op.drop_index(op.f("ix_events_calendar_id_external_id"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_deals_user_id_stage_position"), table_name="deals")
    op.drop_index(op.f("ix_deals_user_id"), table_name="deals")
    op.drop_index(op.f("ix_deals_thread_id"), table_name="deals")
    op.drop_index(op.f("ix_deals_contact_id"), table_name="deals")
    op.drop_table("deals")
    op.drop_index(op.f("ix_chat_conversations_user_id"), table_name="chat_conversations")
    op.drop_index(op.f("ix_chat_conversations_thread_id"), table_name="chat_conversations")
    op.drop_table("chat_conversations")
    op.drop_index(op.f("ix_cached_answers_user_id"), table_name="cached_answers")
    op.drop_index(op.f("ix_cached_answers_thread_id"), table_name="cached_answers")
    op.drop_table("cached_answers")
    op.drop_index(op.f("ix_backfill_batches_mailbox_id"), table_name="backfill_batches")
    op.drop_index(op.f("ix_backfill_batches_folder_id"), table_name="backfill_batches")
    op.drop_table("backfill_batches")
    op.drop_index(op.f("ix_ai_activities_user_id_created_at_id"), table_name="ai_activities")
    op.drop_index(op.f("ix_ai_activities_user_id"), table_name="ai_activities")
    op.drop_index(op.f("ix_ai_activities_thread_id"), table_name="ai_activities")
    op.drop_table("ai_activities")
    op.drop_index(op.f("ix_unsubscriptions_user_id"), table_name="unsubscriptions")
    op.drop_index(
        op.f("ix_unsubscriptions_mailbox_id_sender_address"), table_name="unsubscriptions"
    )
    op.drop_table("unsubscriptions")
    op.drop_index(op.f("ix_threads_user_id_listed_at_id"), table_name="threads")
    op.drop_index(op.f("ix_threads_user_id_correspondent_address"), table_name="threads")
    op.drop_index(op.f("ix_threads_user_id"), table_name="threads")
    op.drop_index("ix_threads_unread", table_name="threads", postgresql_where="unread")
    op.drop_index(
        "ix_threads_trash",
        table_name="threads",
        postgresql_where=sa.text("folder_roles && '{trash}'"),
    )
    op.drop_index(
        "ix_threads_starred",
        table_name="threads",
        postgresql_where=sa.text(
            "((folder_roles && '{inbox}') OR NOT (folder_roles && '{spam,trash}')) AND starred"
        ),
    )
    op.drop_index(
        "ix_threads_spam",
        table_name="threads",
        postgresql_where=sa.text("folder_roles && '{spam}'"),
    )
    op.drop_index(
        "ix_threads_snoozed",
        table_name="threads",
        postgresql_where=sa.text("snoozed_until IS NOT NULL"),
    )
    op.drop_index(
        "ix_threads_sent",
        table_name="threads",
        postgresql_where=sa.text("folder_roles && '{sent}'"),
    )
    op.drop_index(
        "ix_threads_newsletters",
        table_name="threads",
        postgresql_where=sa.text(
            "(folder_roles && '{inbox}') AND snoozed_until IS NULL AND is_newsletter"
        ),
    )
    op.drop_index(op.f("ix_threads_mailbox_id"), table_name="threads")
    op.drop_index(
        "ix_threads_inbox_unread",
        table_name="threads",
        postgresql_where=sa.text(
            "(folder_roles && '{inbox}') AND snoozed_until IS NULL AND NOT is_newsletter AND unread"
        ),
    )
    op.drop_index(
        "ix_threads_inbox",
        table_name="threads",
        postgresql_where=sa.text(
            "(folder_roles && '{inbox}') AND snoozed_until IS NULL AND NOT is_newsletter"
        ),
    )
    op.drop_index(
        "ix_threads_hot", table_name="threads", postgresql_where=sa.text("intent_score >= 70")
    )
    op.drop_index(
        "ix_threads_archive",
        table_name="threads",
        postgresql_where=sa.text(
            "(folder_roles && '{archive}') AND NOT (folder_roles && '{inbox}')"
        ),
    )
    op.drop_table("threads")
    op.drop_index(op.f("ix_synced_calendars_user_id"), table_name="synced_calendars")
    op.drop_table("synced_calendars")
    op.drop_index(op.f("ix_folders_user_id"), table_name="folders")
    op.drop_table("folders")
    op.drop_index(op.f("ix_calendar_mails_user_id"), table_name="calendar_mails")
    op.drop_index(op.f("ix_calendar_mails_mailbox_id"), table_name="calendar_mails")
    op.drop_index(op.f("ix_calendar_mails_due_at"), table_name="calendar_mails")
    op.drop_table("calendar_mails")
    op.drop_index(op.f("ix_analysis_schedules_due_at"), table_name="analysis_schedules")
    op.drop_table("analysis_schedules")
    op.drop_index(op.f("ix_video_participants_room_id"), table_name="video_participants")
    op.drop_table("video_participants")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(op.f("ix_remote_records_remote_id"), table_name="remote_records")
    op.drop_table("remote_records")
    op.drop_table("oauth_access_tokens")
    op.drop_index(op.f("ix_mailboxes_user_id"), table_name="mailboxes")
    op.drop_index(op.f("ix_mailboxes_oauth_grant_id"), table_name="mailboxes")
    op.drop_index(op.f("ix_mailboxes_next_sync_at"), table_name="mailboxes")
    op.drop_table("mailboxes")
    op.drop_table("contact_scores")
    op.drop_index(op.f("ix_calendar_connections_user_id"), table_name="calendar_connections")
    op.drop_index(op.f("ix_calendar_connections_oauth_grant_id"), table_name="calendar_connections")
    op.drop_index(op.f("ix_calendar_connections_next_sync_at"), table_name="calendar_connections")
    op.drop_table("calendar_connections")
    op.drop_index(op.f("ix_video_rooms_user_id"), table_name="video_rooms")
    op.drop_table("video_rooms")
    op.drop_index(op.f("ix_tracking_settings_user_id"), table_name="tracking_settings")
    op.drop_table("tracking_settings")
    op.drop_index(op.f("ix_tracking_consents_user_id"), table_name="tracking_consents")
    op.drop_table("tracking_consents")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_sms_messages_user_id"), table_name="sms_messages")
    op.drop_index(
        op.f("ix_sms_messages_due_at"),
        table_name="sms_messages",
        postgresql_where="state = 'queued'",
    )
    op.drop_table("sms_messages")
    op.drop_index(op.f("ix_registered_letters_user_id"), table_name="registered_letters")
    op.drop_index(op.f("ix_registered_letters_dispatch_due_at"), table_name="registered_letters")
    op.drop_table("registered_letters")
    op.drop_index(op.f("ix_receptionists_user_id"), table_name="receptionists")
    op.drop_table("receptionists")
    op.drop_index(op.f("ix_passkeys_user_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_index(op.f("ix_passkey_challenges_user_id"), table_name="passkey_challenges")
    op.drop_table("passkey_challenges")
    op.drop_index(op.f("ix_oauth_grants_user_id"), table_name="oauth_grants")
    op.drop_index(op.f("ix_oauth_grants_released_at"), table_name="oauth_grants")
    op.drop_index(op.f("ix_oauth_grants_account_address"), table_name="oauth_grants")
    op.drop_table("oauth_grants")
    op.drop_index(op.f("ix_oauth_flows_user_id"), table_name="oauth_flows")
    op.drop_table("oauth_flows")
    op.drop_index(op.f("ix_notification_settings_user_id"), table_name="notification_settings")
    op.drop_table("notification_settings")
    op.drop_index(op.f("ix_message_templates_user_id"), table_name="message_templates")
    op.drop_table("message_templates")
    op.drop_index(op.f("ix_invitation_answers_user_id"), table_name="invitation_answers")
    op.drop_table("invitation_answers")
    op.drop_index(op.f("ix_integrations_user_id"), table_name="integrations")
    op.drop_index(op.f("ix_integrations_next_sync_at"), table_name="integrations")
    op.drop_table("integrations")
    op.drop_index(op.f("ix_follow_up_settings_user_id"), table_name="follow_up_settings")
    op.drop_table("follow_up_settings")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_index(op.f("ix_data_exports_user_id"), table_name="data_exports")
    op.drop_table("data_exports")
    op.drop_index(op.f("ix_contacts_user_id_updated_at"), table_name="contacts")
    op.drop_index(op.f("ix_contacts_user_id_sort_name_id"), table_name="contacts")
    op.drop_index(
        op.f("ix_contacts_user_id_next_action_date"),
        table_name="contacts",
        postgresql_where="next_action_date IS NOT NULL",
    )
    op.drop_index(op.f("ix_contacts_user_id_intent_score_id"), table_name="contacts")
    op.drop_index(op.f("ix_contacts_user_id"), table_name="contacts")
    op.drop_index(
        op.f("ix_contacts_phones"),
        table_name="contacts",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        op.f("ix_contacts_emails"),
        table_name="contacts",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_table("contacts")
    op.drop_index(op.f("ix_briefing_schedules_user_id"), table_name="briefing_schedules")
    op.drop_index(op.f("ix_briefing_schedules_due_at"), table_name="briefing_schedules")
    op.drop_table("briefing_schedules")
    op.drop_index(op.f("ix_booking_pages_user_id"), table_name="booking_pages")
    op.drop_table("booking_pages")
    op.drop_index(op.f("ix_booking_consents_user_id"), table_name="booking_consents")
    op.drop_table("booking_consents")
    op.drop_index(op.f("ix_assistant_tokens_user_id"), table_name="assistant_tokens")
    op.drop_table("assistant_tokens")
    op.drop_index(op.f("ix_allowance_usages_user_id"), table_name="allowance_usages")
    op.drop_table("allowance_usages")
    op.drop_table("users")
    op.drop_table("sms_opt_outs")
    op.drop_table("phone_numbers")
    op.drop_table("email_codes")
