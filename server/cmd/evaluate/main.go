// Command evaluate measures the analyser on a directory of labelled clips and pose tracks.
// docs/analysis.md describes the directory and each measure.
package main

import (
	"os"

	"github.com/spf13/cobra"
)

type options struct {
	contentDirectory      string
	cacheDirectory        string
	shouldListMisses      bool
	shouldCompareVariants bool
}

func main() {
	var opts options
	command := &cobra.Command{
		Use:          "evaluate DIRECTORY",
		Short:        "Measure the analyser on labelled clips and pose tracks",
		Args:         cobra.ExactArgs(1),
		SilenceUsage: true,
		RunE: func(command *cobra.Command, args []string) error {
			return runEvaluation(command, args[0], opts)
		},
	}
	command.Flags().StringVar(&opts.contentDirectory, "content", "content", "directory of the lessons")
	command.Flags().StringVar(&opts.cacheDirectory, "cache", "", "directory that keeps each clip's pose track between runs")
	command.Flags().BoolVar(&opts.shouldListMisses, "misses", false, "list the misses of the tuning set")
	command.Flags().BoolVar(&opts.shouldCompareVariants, "variants", false, "also render and track ten variants of each clip")
	if err := command.Execute(); err != nil {
		os.Exit(1)
	}
}

func runEvaluation(command *cobra.Command, directory string, opts options) error {
	lessons, err := readLessons(opts.contentDirectory)
	if err != nil {
		return err
	}
	samples, err := readSamples(directory)
	if err != nil {
		return err
	}
	analyser, err := newAnalyser()
	if err != nil {
		return err
	}
	defer analyser.Close()

	var tuningReport, heldOutReport report
	for _, s := range samples {
		if s.track, err = loadTrack(command.Context(), analyser, s.path, opts.cacheDirectory); err != nil {
			return err
		}
		sampleReport := &tuningReport
		if s.isHeldOut {
			sampleReport = &heldOutReport
		}
		sampleReport.addSample(s, lessons)
		if opts.shouldCompareVariants {
			if err := sampleReport.variants.addSample(command.Context(), analyser, s, lessons, opts.cacheDirectory); err != nil {
				return err
			}
		}
	}
	if opts.shouldListMisses {
		tuningReport.printMisses(command.OutOrStdout())
	}
	return printTable(command.OutOrStdout(), &tuningReport, &heldOutReport)
}
