package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  enable-auth-scopes-on-context: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # A strict handler cannot take over the connection, so httpapi registers the WebSocket route itself.
  exclude-tags: [live]
