from courlis.service_interfaces.letters import LettersUnavailableError


class WeasyPrintRenderer:
    def render_pdf(self, html: str) -> bytes:
        # Imported here, so that the server starts without Pango and only letters are unavailable.
        try:
            from weasyprint import HTML, URLFetcher
        except OSError as error:
            raise LettersUnavailableError("WeasyPrint could not load Pango") from error
        return bytes(HTML(string=html, url_fetcher=URLFetcher(allowed_protocols=())).write_pdf())
