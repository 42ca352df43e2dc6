"""Tool results under short numbers. The model can cite or act on these and on nothing else."""

import re
from collections.abc import Sequence
from uuid import UUID

from courlis.action_proposals.tool_schemas import (
    ContactResult,
    DealResult,
    FollowUpResult,
    ResultItem,
    ThreadResult,
)
from courlis.chat.schemas import Citation
from courlis.core.schemas import ApiModel

MARKER_PATTERN = re.compile(r" ?\[(\d{1,3})\]")


class Source(ApiModel):
    number: int
    item: ResultItem


def build_citation(item: ResultItem) -> Citation:
    match item:
        case ThreadResult():
            return Citation(kind="thread", id=item.id, title=item.subject)
        case FollowUpResult():
            return Citation(kind="thread", id=item.thread_id, title=item.subject)
        case ContactResult():
            return Citation(kind="contact", id=item.id, title=item.display_name)
        case DealResult():
            return Citation(kind="deal", id=item.id, title=item.title)


class SourceRegistry:
    def __init__(self, max_bytes: int) -> None:
        self.max_bytes = max_bytes
        self.numbers: dict[UUID, int] = {}
        # The results of the latest tool call come first.
        self.sources: list[Source] = []

    def add_items(self, items: Sequence[ResultItem]) -> None:
        """Add or replace `items`, and drop the oldest results that no longer fit."""
        new_sources = [
            Source(number=self.numbers.setdefault(item.id, len(self.numbers) + 1), item=item)
            for item in items
        ]
        new_ids = {item.id for item in items}
        older_sources = [source for source in self.sources if source.item.id not in new_ids]
        self.sources = []
        remaining_bytes = self.max_bytes
        for source in new_sources + older_sources:
            remaining_bytes -= len(source.model_dump_json().encode())
            if remaining_bytes < 0:
                break
            self.sources.append(source)

    def find_item(self, number: int) -> ResultItem | None:
        return next((source.item for source in self.sources if source.number == number), None)

    def resolve_citations(self, text: str) -> tuple[str, list[Citation]]:
        """Renumber the markers in `text` from 1, and remove those that match no source."""
        citations: list[Citation] = []

        def replace_marker(marker: re.Match[str]) -> str:
            item = self.find_item(int(marker[1]))
            if item is None:
                return ""
            citation = build_citation(item)
            if citation not in citations:
                citations.append(citation)
            return f" [{citations.index(citation) + 1}]"

        return MARKER_PATTERN.sub(replace_marker, text).strip(), citations
