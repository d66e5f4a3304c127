// Command dearday runs the Dearday server and its maintenance tasks.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"
)

const mainUsage = `Usage: dearday <command> [arguments]

Commands:
  serve             Apply migrations, serve the API and run the scheduled jobs.
  import-products   Import a partner's product feed.
  list-feedback     Print the feedback that users have sent.

Run "dearday <command> -h" for a command's arguments.`

const (
	exitSuccess    = 0
	exitFailure    = 1
	exitUsageError = 2
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// With the default handling restored, a second signal ends the process at once.
	context.AfterFunc(ctx, stop)

	err := runCommand(ctx, os.Args[1:], os.Stdout)
	os.Exit(reportResult(err, os.Stdout, os.Stderr))
}

func runCommand(ctx context.Context, args []string, output io.Writer) error {
	if len(args) == 0 {
		return newUsageError(mainUsage, "a command is required")
	}
	switch command, commandArgs := args[0], args[1:]; command {
	case "serve":
		return runServe(ctx, commandArgs, output)
	case "import-products":
		return runImportProducts(ctx, commandArgs, output)
	case "list-feedback":
		return runListFeedback(ctx, commandArgs, output)
	case "help", "-h", "--help":
		return &usageError{cause: flag.ErrHelp, usage: mainUsage}
	default:
		return newUsageError(mainUsage, "unknown command %q", command)
	}
}

// reportResult prints err, or the usage text that it requests, and returns the exit status.
func reportResult(err error, output, errorOutput io.Writer) int {
	usageErr, isUsageError := errors.AsType[*usageError](err)
	switch {
	case err == nil:
		return exitSuccess
	case !isUsageError:
		fmt.Fprintln(errorOutput, "dearday:", err)
		return exitFailure
	case errors.Is(usageErr.cause, flag.ErrHelp):
		fmt.Fprintln(output, usageErr.usage)
		return exitSuccess
	default:
		fmt.Fprintln(errorOutput, "dearday:", err)
		return exitUsageError
	}
}
