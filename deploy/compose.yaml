# PostgreSQL, Redis and the TLS proxy run elsewhere. courlis.env holds their addresses.
name: courlis

x-image: &image
  build:
    context: ../server
    dockerfile: ../deploy/Dockerfile
  env_file: courlis.env
  volumes:
    - files:/var/lib/courlis

x-service: &service
  <<: *image
  init: true
  restart: unless-stopped
  stop_grace_period: 1m
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  migrate:
    <<: *image
    command: flask db upgrade

  api:
    <<: *service
    ports:
      - 127.0.0.1:8000:8000
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/ready')"

  # Sending has its own workers, so that no sync or model call can delay it.
  send-worker:
    <<: *service
    command: celery worker --queues send --pool threads --concurrency 12

  sync-worker:
    <<: *service
    command: celery worker --queues sync --concurrency 4

  ai-worker:
    <<: *service
    command: celery worker --queues ai --pool threads --concurrency 4

  default-worker:
    <<: *service
    command: celery worker --queues default --concurrency 4

  scheduler:
    <<: *service
    command: celery beat --schedule /var/lib/courlis/schedule

  watcher:
    <<: *service
    command: flask watch-mailboxes

  # AudioSocket has no encryption, so only Asterisk on this host may reach it.
  receptionist:
    <<: *service
    profiles: [receptionist]
    command: flask serve-calls --host 0.0.0.0 --port 9092
    ports:
      - 127.0.0.1:9092:9092

volumes:
  files:
