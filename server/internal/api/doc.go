// Package api serves the HTTP contract in openapi.yaml. A handler calls one service method and
// returns; authentication, roles, validation and error mapping happen once, in middleware.
package api

//go:generate go run ../../cmd/bundle-openapi ../../openapi ../../openapi.yaml
//go:generate go tool oapi-codegen -config ../contract/oapi-codegen.yaml ../../openapi.yaml
//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
