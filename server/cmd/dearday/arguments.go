package main

import (
	"flag"
	"fmt"
	"io"
)

// usageError reports invalid arguments, or with flag.ErrHelp a request for the usage text.
type usageError struct {
	cause error
	usage string
}

func (e *usageError) Error() string {
	return e.cause.Error() + "\n\n" + e.usage
}

func newUsageError(usage, format string, args ...any) error {
	return &usageError{cause: fmt.Errorf(format, args...), usage: usage}
}

// parseArguments returns the positional arguments. Unlike flags.Parse, it also accepts options after them.
func parseArguments(flags *flag.FlagSet, args []string, usage string) (positionalArgs []string, err error) {
	flags.SetOutput(io.Discard)
	for {
		if err := flags.Parse(args); err != nil {
			return nil, &usageError{cause: err, usage: usage}
		}
		if flags.NArg() == 0 {
			return positionalArgs, nil
		}
		positionalArgs = append(positionalArgs, flags.Arg(0))
		args = flags.Args()[1:]
	}
}

// parseFlagsOnly parses args for a command that takes no positional argument.
func parseFlagsOnly(flags *flag.FlagSet, args []string, usage string) error {
	positionalArgs, err := parseArguments(flags, args, usage)
	if len(positionalArgs) > 0 {
		return newUsageError(usage, "%s takes no positional argument, received %q", flags.Name(), positionalArgs[0])
	}
	return err
}
