version: "2"
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - gocritic
    - modernize
    - revive
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ["**/server/cmd/**", "**/server/internal/**", "!$test", "!**/internal/apitest/*"]
          deny:
            - { pkg: dearday/server/dev, desc: production code must not import development code }
            - { pkg: dearday/server/internal/apitest, desc: production code must not import test support }
            - { pkg: dearday/server/internal/email/emailtest, desc: production code must not import test support }
            - { pkg: dearday/server/internal/postgres/postgrestest, desc: production code must not import test support }
    exhaustive:
      default-signifies-exhaustive: true
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dearday/server]
