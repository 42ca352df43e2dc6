# The build context is server/. Only src/ is copied, so the image has no dev tooling.
FROM python:3.11-slim-bookworm AS build
RUN pip install --no-cache-dir 'poetry>=2.2,<3' && python -m venv /opt/courlis
WORKDIR /build
COPY pyproject.toml poetry.lock ./
RUN . /opt/courlis/bin/activate && poetry install --only main --no-root --compile
COPY src src
RUN /opt/courlis/bin/pip install --no-cache-dir --no-deps .

FROM python:3.11-slim-bookworm
RUN apt-get update \
    && apt-get install --yes --no-install-recommends libpango-1.0-0 libpangoft2-1.0-0 fonts-dejavu-core \
    && rm --recursive /var/lib/apt/lists/* \
    && useradd --system --create-home --home-dir /var/lib/courlis courlis
COPY --from=build /opt/courlis /opt/courlis
ENV PATH=/opt/courlis/bin:$PATH \
    FLASK_APP=courlis.production.app \
    CELERY_APP=courlis.production.app:celery \
    FILE_STORE_URL=/var/lib/courlis/files
USER courlis
WORKDIR /var/lib/courlis
EXPOSE 8000
# Each connected phone holds one thread. WEB_CONCURRENCY sets the number of processes.
CMD ["gunicorn", "courlis.production.app:app", "--bind=0.0.0.0:8000", "--threads=1000", "--worker-connections=2000"]
