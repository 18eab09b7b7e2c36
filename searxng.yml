# For the SearXNG in compose.yaml, which only the scanner can reach. SEARXNG_SECRET gives its secret key.
use_default_settings: true
search:
  formats: [html, json]
server:
  limiter: false
  public_instance: false
