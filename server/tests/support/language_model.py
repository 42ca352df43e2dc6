import json

from dev.fakes.language_model import FakeLanguageModel


class ScriptedLanguageModel(FakeLanguageModel):
    """Records its requests, and answers as the dev fake unless `answers` names the prompt.

    An answer is text, a dict, an exception to raise, a function that returns one of those,
    or a list of them for successive requests.
    """

    word_delay_seconds = 0

    def __init__(self):
        self.requests = []
        self.answers = {}

    def stream_answer(self, request):
        self.requests.append(request)
        answer = self.answers.get(request.prompt_name)
        if isinstance(answer, list):
            answer = answer.pop(0) if answer else None
        if callable(answer):
            answer = answer()
        if isinstance(answer, Exception):
            raise answer
        if answer is None:
            yield from super().stream_answer(request)
        else:
            yield answer if isinstance(answer, str) else json.dumps(answer)

    def get_last_input(self):
        return json.loads(self.requests[-1].input_json)

    def get_all_input_text(self):
        return "\n".join(request.input_json for request in self.requests)
