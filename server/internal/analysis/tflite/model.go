package tflite

import (
	"encoding/binary"
	"fmt"
	"math"

	flatbuffers "github.com/google/flatbuffers/go"
	"github.com/x448/float16"
)

const fileIdentifier = "TFL3"

// Field indexes of the tables in the TFLite schema.
const (
	modelOperatorCodesField = 1
	modelSubgraphsField     = 2
	modelBuffersField       = 4

	operatorCodeBuiltinField = 0
	bufferDataField          = 0

	subgraphTensorsField   = 0
	subgraphInputsField    = 1
	subgraphOperatorsField = 3

	tensorShapeField    = 0
	tensorTypeField     = 1
	tensorBufferField   = 2
	tensorNameField     = 3
	tensorSparsityField = 6

	operatorCodeIndexField = 0
	operatorInputsField    = 1
	operatorOutputsField   = 2
	operatorOptionsField   = 4

	sparsityDimensionsField = 2
	dimensionSegmentsField  = 3
	dimensionIndicesField   = 5
	indexVectorValuesField  = 0
)

const tensorTypeFloat16 = 1

type model struct {
	input     *tensor
	tensors   []*tensor
	operators []operator
}

type tensor struct {
	table
	name  string
	shape []int64 // NHWC for a tensor of rank 4
	data  []byte  // empty unless the tensor is a constant
}

type operator struct {
	code    byte
	inputs  []*tensor
	output  *tensor
	options table
}

func parseModel(data []byte) (model, error) {
	headerSize := flatbuffers.SizeUOffsetT + len(fileIdentifier)
	if len(data) < headerSize || !flatbuffers.BufferHasIdentifier(data, fileIdentifier) {
		return model{}, fmt.Errorf("parse model: file identifier %s is missing, size=%d", fileIdentifier, len(data))
	}
	root := newRootTable(data)
	buffers := root.readTables(modelBuffersField)
	operatorCodes := root.readTables(modelOperatorCodesField)
	subgraph := root.readTables(modelSubgraphsField)[0]

	var parsed model
	for _, entry := range subgraph.readTables(subgraphTensorsField) {
		parsed.tensors = append(parsed.tensors, &tensor{
			table: entry,
			name:  string(entry.readBytes(tensorNameField)),
			shape: entry.readIntegers(tensorShapeField, flatbuffers.SizeInt32),
			data:  buffers[entry.readInteger(tensorBufferField)].readBytes(bufferDataField),
		})
	}
	parsed.input = parsed.readTensors(subgraph, subgraphInputsField)[0]
	for _, entry := range subgraph.readTables(subgraphOperatorsField) {
		parsed.operators = append(parsed.operators, operator{
			code:    operatorCodes[entry.readInteger(operatorCodeIndexField)].readByte(operatorCodeBuiltinField),
			inputs:  parsed.readTensors(entry, operatorInputsField),
			output:  parsed.readTensors(entry, operatorOutputsField)[0],
			options: entry.readTable(operatorOptionsField),
		})
	}
	return parsed, nil
}

func (m model) readTensors(parent table, field int) []*tensor {
	var tensors []*tensor
	for _, index := range parent.readIntegers(field, flatbuffers.SizeInt32) {
		tensors = append(tensors, m.tensors[index])
	}
	return tensors
}

func (t *tensor) decodeIntegers() []int64 {
	values := make([]int64, len(t.data)/4)
	for index := range values {
		values[index] = int64(int32(binary.LittleEndian.Uint32(t.data[4*index:])))
	}
	return values
}

// decodeFloats returns the dense values of a float16 or float32 constant.
func (t *tensor) decodeFloats() []float32 {
	var values []float32
	if t.readByte(tensorTypeField) == tensorTypeFloat16 {
		for offset := 0; offset < len(t.data); offset += 2 {
			values = append(values, float16.Frombits(binary.LittleEndian.Uint16(t.data[offset:])).Float32())
		}
	} else {
		for offset := 0; offset < len(t.data); offset += 4 {
			values = append(values, math.Float32frombits(binary.LittleEndian.Uint32(t.data[offset:])))
		}
	}
	if t.hasField(tensorSparsityField) {
		return t.densifyValues(values)
	}
	return values
}

// densifyValues expands values that are stored as CSR on the last dimension, without blocks.
func (t *tensor) densifyValues(values []float32) []float32 {
	lastAxis := len(t.shape) - 1
	dimension := t.readTable(tensorSparsityField).readTables(sparsityDimensionsField)[lastAxis]
	rowStarts := readIndexVector(dimension, dimensionSegmentsField)
	columns := readIndexVector(dimension, dimensionIndicesField)
	rowCount, columnCount := int64(len(rowStarts)-1), t.shape[lastAxis]

	dense := make([]float32, rowCount*columnCount)
	for row := range rowCount {
		for index := rowStarts[row]; index < rowStarts[row+1]; index++ {
			dense[row*columnCount+columns[index]] = values[index]
		}
	}
	return dense
}

// readIndexVector reads a SparseIndexVector union, whose type tag is the field before its value.
func readIndexVector(dimension table, field int) []int64 {
	elementSizeByTag := map[byte]int{1: flatbuffers.SizeInt32, 2: flatbuffers.SizeUint16, 3: flatbuffers.SizeUint8}
	elementSize := elementSizeByTag[dimension.readByte(field-1)]
	return dimension.readTable(field).readIntegers(indexVectorValuesField, elementSize)
}
