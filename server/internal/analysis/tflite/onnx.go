package tflite

import (
	"encoding/binary"
	"fmt"
	"math"

	"google.golang.org/protobuf/encoding/protowire"
)

const (
	irVersion    = 8
	opsetVersion = 13
)

// Values of TensorProto.DataType and AttributeProto.AttributeType in onnx.proto.
const (
	dataTypeFloat = 1
	dataTypeInt64 = 7

	attributeTypeInteger  = 2
	attributeTypeString   = 3
	attributeTypeIntegers = 7
)

// message is an encoded protobuf message. The comments below name each field as onnx.proto does.
type message []byte

func (m message) addInteger(field protowire.Number, value int64) message {
	return protowire.AppendVarint(protowire.AppendTag(m, field, protowire.VarintType), uint64(value))
}

func (m message) addIntegers(field protowire.Number, values []int64) message {
	for _, value := range values {
		m = m.addInteger(field, value)
	}
	return m
}

func (m message) addBytes(field protowire.Number, value []byte) message {
	return protowire.AppendBytes(protowire.AppendTag(m, field, protowire.BytesType), value)
}

func (m message) addString(field protowire.Number, value string) message {
	return m.addBytes(field, []byte(value))
}

func newAttribute(name string, attributeType int64) message {
	return message{}.addString(1, name).addInteger(20, attributeType) // name, type
}

func newIntegerAttribute(name string, value int64) message {
	return newAttribute(name, attributeTypeInteger).addInteger(3, value) // i
}

func newStringAttribute(name, value string) message {
	return newAttribute(name, attributeTypeString).addString(4, value) // s
}

func newIntegersAttribute(name string, values ...int64) message {
	return newAttribute(name, attributeTypeIntegers).addIntegers(8, values) // ints
}

func newValueInfo(name string, shape []int64) message {
	var dimensions message
	for _, size := range shape {
		dimensions = dimensions.addBytes(1, message{}.addInteger(1, size)) // dim.dim_value
	}
	tensorType := message{}.addInteger(1, dataTypeFloat).addBytes(2, dimensions)       // elem_type, shape
	return message{}.addString(1, name).addBytes(2, message{}.addBytes(1, tensorType)) // name, type.tensor_type
}

// graph builds a GraphProto. A method that adds a value returns the value's name.
type graph struct {
	encoded    message
	valueCount int
}

func (g *graph) generateName() string {
	g.valueCount++
	return fmt.Sprintf("value_%d", g.valueCount)
}

func (g *graph) addInput(name string, shape []int64) string {
	g.encoded = g.encoded.addBytes(11, newValueInfo(name, shape)) // input
	return name
}

func (g *graph) addOutput(name, value string, shape []int64) {
	g.addNamedNode(name, "Identity", []string{value})
	g.encoded = g.encoded.addBytes(12, newValueInfo(name, shape)) // output
}

func (g *graph) addNode(operatorType string, inputs []string, attributes ...message) string {
	return g.addNamedNode(g.generateName(), operatorType, inputs, attributes...)
}

func (g *graph) addNamedNode(name, operatorType string, inputs []string, attributes ...message) string {
	node := message{}.addString(2, name).addString(4, operatorType) // output, op_type
	for _, input := range inputs {
		node = node.addString(1, input) // input
	}
	for _, attribute := range attributes {
		node = node.addBytes(5, attribute) // attribute
	}
	g.encoded = g.encoded.addBytes(1, node) // node
	return name
}

func (g *graph) addFloatConstant(shape []int64, values ...float32) string {
	data := make([]byte, 0, 4*len(values))
	for _, value := range values {
		data = binary.LittleEndian.AppendUint32(data, math.Float32bits(value))
	}
	return g.addInitializer(dataTypeFloat, shape, data)
}

func (g *graph) addIntegerConstant(values ...int64) string {
	var data []byte
	for _, value := range values {
		data = binary.LittleEndian.AppendUint64(data, uint64(value))
	}
	return g.addInitializer(dataTypeInt64, []int64{int64(len(values))}, data)
}

func (g *graph) addInitializer(dataType int64, shape []int64, data []byte) string {
	name := g.generateName()
	initializer := message{}.addIntegers(1, shape).addInteger(2, dataType) // dims, data_type
	initializer = initializer.addString(8, name).addBytes(9, data)         // name, raw_data
	g.encoded = g.encoded.addBytes(5, initializer)                         // initializer
	return name
}

func (g *graph) encodeModel() []byte {
	return message{}.
		addInteger(1, irVersion).                          // ir_version
		addBytes(7, g.encoded.addString(2, "tflite")).     // graph, graph.name
		addBytes(8, message{}.addInteger(2, opsetVersion)) // opset_import.version
}
