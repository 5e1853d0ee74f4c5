# docker compose --env-file .env.prod -f docker-compose.prod.yml up -d --build
name: free-parking-map

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

services:
  # The only service with published ports.
  caddy:
    <<: *service
    image: caddy:2
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [front]
    depends_on: [server]

  server:
    <<: *service
    build:
      context: .
      args:
        EXPO_PUBLIC_MAPBOX_TOKEN: ${EXPO_PUBLIC_MAPBOX_TOKEN:-}
        EXPO_PUBLIC_MAPBOX_STYLE_URL: ${EXPO_PUBLIC_MAPBOX_STYLE_URL:-}
    init: true
    stop_grace_period: 15s
    environment:
      DATABASE_URL: postgres://parking:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}@database/parking
      JWT_SECRET: ${JWT_SECRET:?Set JWT_SECRET}
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL}
      MAIL_FROM: ${MAIL_FROM:?Set MAIL_FROM}
      MODERATOR_EMAILS: ${MODERATOR_EMAILS:-}
      OPERATOR_CONTACT: ${OPERATOR_CONTACT:-}
      PRIVACY_URL: ${PRIVACY_URL:-}
      DAILY_SPOTS: ${DAILY_SPOTS:-}
      DAILY_CHECKS: ${DAILY_CHECKS:-}
      DAILY_DISPUTES: ${DAILY_DISPUTES:-}
      DAILY_REPORTS: ${DAILY_REPORTS:-}
      DAILY_PHOTOS: ${DAILY_PHOTOS:-}
      DAILY_RENAMES: ${DAILY_RENAMES:-}
      CORS_ORIGINS: ${CORS_ORIGINS:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
      TRUSTED_PROXIES: 1
    volumes:
      - files:/data
    networks: [front, back]
    depends_on:
      database:
        condition: service_healthy

  database:
    <<: *service
    image: postgres:15
    shm_size: 256mb
    environment:
      POSTGRES_USER: parking
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
      POSTGRES_INITDB_ARGS: --encoding=UTF8
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, parking]
      interval: 5s
      retries: 20
    volumes:
      - database:/var/lib/postgresql/data
    networks: [back]

networks:
  front:
  back:
    internal: true

volumes:
  certificates:
  database:
  files:
