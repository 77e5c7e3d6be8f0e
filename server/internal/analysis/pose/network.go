package pose

import (
	"fmt"
	"os"
	"sync"

	ort "github.com/yalue/onnxruntime_go"

	"mongkon/server/internal/analysis/tflite"
	"mongkon/server/internal/analysis/video"
)

var runtimeMutex sync.Mutex

// initializeRuntime loads ONNX Runtime. The library has one environment, which lasts as long as the process.
func initializeRuntime(libraryPath string) error {
	runtimeMutex.Lock()
	defer runtimeMutex.Unlock()
	if ort.IsInitialized() {
		return nil
	}
	// The library sends telemetry unless this is set when it loads; ort.DisableTelemetry comes too late.
	if err := os.Setenv("ORT_DISABLE_TELEMETRY", "1"); err != nil {
		return fmt.Errorf("disable ONNX Runtime telemetry: %w", err)
	}
	ort.SetSharedLibraryPath(libraryPath)
	if err := ort.InitializeEnvironment(ort.WithLogLevelError()); err != nil {
		return fmt.Errorf("load ONNX Runtime: path=%s: %w", libraryPath, err)
	}
	return nil
}

// networkSpecification describes a model that takes one square RGB image.
type networkSpecification struct {
	fileName  string
	inputSize int
	// blackValue is the input value of a channel at 0. A channel at 255 is always 1.
	blackValue  float32
	outputNames []string
}

// network is a loaded model. It is safe for concurrent use.
type network struct {
	networkSpecification
	session *ort.DynamicAdvancedSession
}

func loadNetwork(path string, specification networkSpecification) (*network, error) {
	tfliteModel, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	onnxModel, err := tflite.ConvertToONNX(tfliteModel, specification.outputNames)
	if err != nil {
		return nil, err
	}
	options, err := ort.NewSessionOptions()
	if err != nil {
		return nil, err
	}
	defer options.Destroy() //nolint:errcheck // fails only for options that are already destroyed
	// A run stays on its caller's thread. Frames run in parallel instead, which scales better on models this small
	// and gives the same numbers on any core count.
	if err := options.SetIntraOpNumThreads(1); err != nil {
		return nil, err
	}
	session, err := ort.NewDynamicAdvancedSessionWithONNXData(
		onnxModel, []string{tflite.InputName}, specification.outputNames, options)
	if err != nil {
		return nil, err
	}
	return &network{networkSpecification: specification, session: session}, nil
}

// runInference runs the model on the given region of frame and returns the values of each of outputNames.
func (n *network) runInference(frame video.Frame, area region) ([][]float32, error) {
	size := int64(n.inputSize)
	input, err := ort.NewTensor(ort.NewShape(1, 3, size, size), cropRegion(frame, area, n.inputSize, n.blackValue))
	if err != nil {
		return nil, fmt.Errorf("create input tensor: model=%s: %w", n.fileName, err)
	}
	defer input.Destroy() //nolint:errcheck // always nil

	outputs := make([]ort.Value, len(n.outputNames))
	if err := n.session.Run([]ort.Value{input}, outputs); err != nil {
		return nil, fmt.Errorf("run inference: model=%s timeMs=%d: %w", n.fileName, frame.TimeMs, err)
	}
	values := make([][]float32, len(outputs))
	for index, output := range outputs {
		values[index] = output.(*ort.Tensor[float32]).GetData() // Go memory, which outlives the tensor
		_ = output.Destroy()                                    // always nil
	}
	return values, nil
}
