// Package tflite translates a TensorFlow Lite model to ONNX in memory. It covers the operators of BlazePose.
package tflite

import (
	"fmt"
	"slices"
)

// InputName is the name of the converted model's only input.
const InputName = "input"

// ConvertToONNX returns the encoded ONNX model that computes the tensors in outputNames and nothing else.
// Inputs and outputs of rank 4 change from NHWC to NCHW. modelData must come from a trusted source.
func ConvertToONNX(modelData []byte, outputNames []string) ([]byte, error) {
	source, err := parseModel(modelData)
	if err != nil {
		return nil, err
	}
	var outputs []*tensor
	for _, name := range outputNames {
		index := slices.IndexFunc(source.tensors, func(candidate *tensor) bool { return candidate.name == name })
		if index < 0 {
			return nil, fmt.Errorf("convert model: no tensor has name=%q", name)
		}
		outputs = append(outputs, source.tensors[index])
	}

	c := converter{values: map[*tensor]string{}, constants: map[*tensor][]float32{}}
	c.values[source.input] = c.addInput(InputName, convertShape(source.input.shape))
	for _, op := range pruneOperators(source.operators, outputs) {
		if err := c.convertOperator(op); err != nil {
			return nil, fmt.Errorf("convert model: tensor=%q: %w", op.output.name, err)
		}
	}
	for _, output := range outputs {
		c.addOutput(output.name, c.values[output], convertShape(output.shape))
	}
	return c.encodeModel(), nil
}

// pruneOperators returns the operators that outputs depend on, in execution order.
func pruneOperators(operators []operator, outputs []*tensor) []operator {
	requiredTensors := slices.Clone(outputs)
	var required []operator
	for _, op := range slices.Backward(operators) {
		if slices.Contains(requiredTensors, op.output) {
			required = append(required, op)
			requiredTensors = append(requiredTensors, op.inputs...)
		}
	}
	slices.Reverse(required)
	return required
}

// convertShape changes a shape of rank 4 from NHWC to NCHW.
func convertShape(shape []int64) []int64 {
	if len(shape) != 4 {
		return shape
	}
	return []int64{shape[0], shape[3], shape[1], shape[2]}
}

// convertLayout reorders values of the NHWC shape to NCHW.
func convertLayout(values []float32, shape []int64) []float32 {
	pixelCount, channelCount := shape[1]*shape[2], shape[3]
	reordered := make([]float32, 0, len(values))
	for batch := range shape[0] {
		for channel := range channelCount {
			for pixel := range pixelCount {
				reordered = append(reordered, values[(batch*pixelCount+pixel)*channelCount+channel])
			}
		}
	}
	return reordered
}
