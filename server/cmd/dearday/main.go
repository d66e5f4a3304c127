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

const usage = `Usage: dearday <command> [arguments]

Commands:
  serve             Apply migrations, serve the API and run the scheduled jobs.
  import-products   Import a partner's product feed.
  list-feedback     Print the feedback that users have sent.

Run "dearday <command> -h" for a command's arguments.`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], os.Stdout)
	stop()
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "dearday:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, output io.Writer) error {
	if len(args) == 0 {
		return fmt.Errorf("a command is required\n\n%s", usage)
	}
	switch command, commandArgs := args[0], args[1:]; command {
	case "serve":
		return runServe(ctx, commandArgs, output)
	case "import-products":
		return runImportProducts(ctx, commandArgs, output)
	case "list-feedback":
		return runListFeedback(ctx, commandArgs, output)
	case "help", "-h", "--help":
		_, err := fmt.Fprintln(output, usage)
		return err
	default:
		return fmt.Errorf("unknown command %q\n\n%s", command, usage)
	}
}

// parseFlagsOnly parses args for a command that takes no positional argument.
func parseFlagsOnly(flags *flag.FlagSet, args []string) error {
	if err := flags.Parse(args); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("%s takes no positional argument, received %q", flags.Name(), flags.Arg(0))
	}
	return nil
}
