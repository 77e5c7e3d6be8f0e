version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - nilerr
    - revive
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        pure-analysis:
          files: ['**/analysis/motion/**', '**/analysis/scoring/**', '!$test']
          deny:
            - { pkg: os, desc: motion and scoring do no I/O }
            - { pkg: gorm.io, desc: motion and scoring do no I/O }
        domain:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: only httpapi knows HTTP }
            - { pkg: mongkon/server/api, desc: only httpapi knows the API types }
        release:
          files: ['**/internal/**', '**/cmd/mongkon/**', '!$test']
          deny:
            - { pkg: mongkon/server/dev, desc: the release works without dev }
            - { pkg: mongkon/server/test, desc: the release works without test }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [mongkon/server]
