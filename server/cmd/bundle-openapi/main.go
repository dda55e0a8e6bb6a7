// Command bundle-openapi merges the fragments of the API contract into one OpenAPI file.
//
// Usage: bundle-openapi FRAGMENT_DIRECTORY OUTPUT_FILE
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"

	"go.yaml.in/yaml/v3"
)

const (
	header = "# Generated from openapi/*.yaml by `go generate ./...`. Do not edit.\n"
	// baseFragment holds the document's preamble, so it is merged first.
	baseFragment = "base.yaml"
	// mergeDepth reaches paths.PATH.METHOD and components.KIND.NAME, which only one fragment may define.
	mergeDepth = 2
)

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: bundle-openapi FRAGMENT_DIRECTORY OUTPUT_FILE")
	}
	if err := bundleFragments(os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func bundleFragments(fragmentDirectory, outputPath string) error {
	paths, err := filepath.Glob(filepath.Join(fragmentDirectory, "*.yaml"))
	if err != nil {
		return err
	}
	basePath := filepath.Join(fragmentDirectory, baseFragment)
	paths = slices.Insert(slices.DeleteFunc(paths, func(path string) bool { return path == basePath }), 0, basePath)

	bundle := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range paths {
		if err := mergeFile(bundle, path); err != nil {
			return fmt.Errorf("merge %s: %w", path, err)
		}
	}
	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundle); err != nil {
		return err
	}
	return os.WriteFile(outputPath, output.Bytes(), 0o644)
}

func mergeFile(bundle *yaml.Node, path string) error {
	source, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(source, &document); err != nil {
		return err
	}
	return mergeMappings(bundle, document.Content[0], mergeDepth)
}

// mergeMappings adds the entries of source to target. A mapping node's Content alternates keys and values.
func mergeMappings(target, source *yaml.Node, depth int) error {
	for entry := range slices.Chunk(source.Content, 2) {
		key, value := entry[0], entry[1]
		existing := findValue(target, key.Value)
		switch {
		case existing == nil:
			target.Content = append(target.Content, key, value)
		case depth == 0:
			return fmt.Errorf("key %q is defined in another fragment", key.Value)
		default:
			if err := mergeMappings(existing, value, depth-1); err != nil {
				return err
			}
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for entry := range slices.Chunk(mapping.Content, 2) {
		if entry[0].Value == key {
			return entry[1]
		}
	}
	return nil
}
