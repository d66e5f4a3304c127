package main

import (
	"context"
	"errors"
	"io"
)

func runImportProducts(context.Context, []string, io.Writer) error {
	return errors.ErrUnsupported
}
