import re
import tomllib
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

CASE_DIRECTORY = Path(__file__).with_name("case_data")


class EvaluationCase(BaseModel):
    # The name of the file that holds the case.
    category: str
    name: str
    task: Literal["sentiment", "summary", "translation", "draft", "chat_answer", "chat_action"]
    # The language of the answer.
    language: str
    # Received mail: one thread's messages, or in a chat task one thread each.
    messages: list[str]
    question: str = ""
    # Regular expressions. The output must match all of the first and none of the second.
    expected: list[str]
    forbidden: list[str] = []

    def is_passed_by(self, output: str) -> bool:
        def is_found(pattern: str) -> bool:
            return re.search(pattern, output, re.IGNORECASE) is not None

        return all(map(is_found, self.expected)) and not any(map(is_found, self.forbidden))


def load_cases() -> list[EvaluationCase]:
    return [
        EvaluationCase(category=path.stem, name=name, **fields)
        for path in sorted(CASE_DIRECTORY.glob("*.toml"))
        for name, fields in tomllib.loads(path.read_text(encoding="utf-8")).items()
    ]
