// Package api holds the OpenAPI document and the Gin server interface generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentSource []byte

// GetDocument returns the parsed openapi.yaml. Callers share it and must not modify it.
var GetDocument = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(documentSource)
})
