# SearXNG settings for the scanner. Keep it on a private address. SEARXNG_SECRET gives its secret key.
use_default_settings: true
search:
  formats: [html, json]
server:
  limiter: false
  public_instance: false
