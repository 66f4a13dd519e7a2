# One server on PostgreSQL. Put a TLS proxy in front of port 8080: see docs/deployment.md.
services:
  loadgate:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:8080:8080
    environment:
      DATABASE_URL: postgres://loadgate:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env, in letters and digits}@database/loadgate
    volumes:
      - media:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: loadgate
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U loadgate
      interval: 5s

volumes:
  media:
  database:
