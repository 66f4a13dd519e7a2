# One server on PostgreSQL. Put a TLS proxy in front of port 8080: see docs/deployment.md.
services:
  loadgate:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:8080:8080
    # Every setting in .env reaches the server, except the four below, which the ports and volumes here rely on.
    env_file:
      - path: .env
        required: false
    environment:
      HOST: 0.0.0.0
      PORT: '8080'
      DATA_DIR: /data
      DATABASE_URL: postgres://loadgate:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env, in letters and digits}@database/loadgate
    volumes:
      - media:/data
      # For the key files of push: APNS_KEY_FILE=/keys/… and FCM_SERVICE_ACCOUNT_FILE=/keys/…
      - ./keys:/keys:ro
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
