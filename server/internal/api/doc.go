// Package api holds the models and route bindings generated from openapi.yaml.
package api

//go:generate go tool -modfile=../../tools/oapi-codegen.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
