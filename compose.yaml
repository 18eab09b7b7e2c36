name: thrift-scanner

services:
  scanner:
    build: .
    restart: unless-stopped
    stop_grace_period: 65s # lets the scans in flight finish
    ports: ['127.0.0.1:${PORT:-3000}:3000']
    env_file: [{ path: .env, required: false }]
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      MODEL_DIR: /models
      MONGODB_URI: mongodb://mongo/thrift-scanner
      SEARCH_URL: http://searxng:8080
    volumes: ['models:/models']
    depends_on:
      mongo: { condition: service_healthy }
      searxng: { condition: service_started }

  mongo:
    image: mongo:8.0
    restart: unless-stopped
    volumes: ['mongo:/data/db']
    healthcheck:
      test: [CMD, mongosh, --quiet, --eval, 'db.adminCommand({ ping: 1 })']
      interval: 10s
      start_period: 1m

  searxng:
    image: searxng/searxng:latest
    restart: unless-stopped
    environment:
      SEARXNG_SECRET: ${SEARXNG_SECRET:?set it to a long random string in .env}
    volumes: ['./searxng.yml:/etc/searxng/settings.yml:ro']

  llama:
    image: ghcr.io/ggml-org/llama.cpp:server
    profiles: [vision]
    restart: unless-stopped
    command: -hf Qwen/Qwen3-VL-4B-Instruct-GGUF -c 8192 -np 1 --host 0.0.0.0 --port 8080
    environment:
      LLAMA_CACHE: /models
    volumes: ['llama:/models']

volumes:
  llama:
  models:
  mongo:
