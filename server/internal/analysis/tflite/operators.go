package tflite

import "fmt"

// Values of BuiltinOperator in the TFLite schema.
const (
	codeAdd                  = 0
	codeConcatenation        = 2
	codeConvolution          = 3
	codeDepthwiseConvolution = 4
	codeDepthToSpace         = 5
	codeDequantize           = 6
	codeLogistic             = 14
	codeMaxPool              = 17
	codeReshape              = 22
	codeResizeBilinear       = 23
	codePad                  = 34
	codeDensify              = 124
)

// Field indexes of the operators' option tables. Convolution and pooling share the first three.
const (
	paddingField      = 0
	strideWidthField  = 1
	strideHeightField = 2

	poolWidthField  = 3
	poolHeightField = 4

	resizeAlignCornersField = 2
	resizeHalfPixelField    = 3

	concatenationAxisField     = 0
	depthToSpaceBlockSizeField = 0
)

var activationFieldByCode = map[byte]int{
	codeAdd:                  0,
	codeConcatenation:        1,
	codeConvolution:          3,
	codeDepthwiseConvolution: 4,
	codeMaxPool:              5,
}

const (
	paddingSame = 0

	activationNone  = 0
	activationRelu6 = 3
)

type converter struct {
	graph
	values    map[*tensor]string    // the ONNX value that holds each computed tensor
	constants map[*tensor][]float32 // the outputs of folded operators
}

func (c *converter) convertOperator(op operator) error {
	input := c.values[op.inputs[0]]
	var output string
	switch op.code {
	case codeDequantize, codeDensify:
		c.constants[op.output] = c.readConstant(op.inputs[0])
		return nil
	case codeConvolution, codeDepthwiseConvolution:
		output = c.addConvolution(op, input)
	case codeMaxPool:
		height, width := op.options.readInteger(poolHeightField), op.options.readInteger(poolWidthField)
		output = c.addNode("MaxPool", []string{input}, buildWindowAttributes(op, height, width)...)
	case codeAdd:
		output = c.addNode("Add", c.listInputValues(op))
	case codeConcatenation:
		axis := newIntegerAttribute("axis", op.options.readInteger(concatenationAxisField))
		output = c.addNode("Concat", c.listInputValues(op), axis)
	case codeLogistic:
		output = c.addNode("Sigmoid", []string{input})
	case codeDepthToSpace:
		blockSize := newIntegerAttribute("blocksize", op.options.readInteger(depthToSpaceBlockSizeField))
		output = c.addNode("DepthToSpace", []string{input}, blockSize)
	case codeReshape:
		channelsLast := c.addNode("Transpose", []string{input}, newIntegersAttribute("perm", 0, 2, 3, 1))
		output = c.addNode("Reshape", []string{channelsLast, c.addIntegerConstant(op.output.shape...)})
	case codeResizeBilinear:
		output = c.addResize(op, input)
	case codePad:
		output = c.addPad(op, input)
	default:
		return fmt.Errorf("unsupported operator code=%d", op.code)
	}

	output, err := c.addActivation(op, output)
	c.values[op.output] = output
	return err
}

func (c *converter) listInputValues(op operator) []string {
	var values []string
	for _, input := range op.inputs {
		values = append(values, c.values[input])
	}
	return values
}

func (c *converter) readConstant(constant *tensor) []float32 {
	if values, isFolded := c.constants[constant]; isFolded {
		return values
	}
	return constant.decodeFloats()
}

func (c *converter) addConvolution(op operator, input string) string {
	weights, bias := op.inputs[1], op.inputs[2]
	weightShape, groupCount := convertShape(weights.shape), int64(1)
	if op.code == codeDepthwiseConvolution {
		// [1, C, H, W] and [C, 1, H, W] have the same memory layout.
		groupCount = weightShape[1]
		weightShape[0], weightShape[1] = groupCount, 1
	}
	inputs := []string{
		input,
		c.addFloatConstant(weightShape, convertLayout(c.readConstant(weights), weights.shape)...),
		c.addFloatConstant(bias.shape, c.readConstant(bias)...),
	}
	attributes := buildWindowAttributes(op, weights.shape[1], weights.shape[2])
	return c.addNode("Conv", inputs, append(attributes, newIntegerAttribute("group", groupCount))...)
}

// buildWindowAttributes returns the kernel size, strides and padding. SAME padding puts the odd pixel last.
func buildWindowAttributes(op operator, kernelHeight, kernelWidth int64) []message {
	strideHeight, strideWidth := op.options.readInteger(strideHeightField), op.options.readInteger(strideWidthField)
	var paddingHeight, paddingWidth int64
	if op.options.readByte(paddingField) == paddingSame {
		inputShape, outputShape := op.inputs[0].shape, op.output.shape
		paddingHeight = max(0, (outputShape[1]-1)*strideHeight+kernelHeight-inputShape[1])
		paddingWidth = max(0, (outputShape[2]-1)*strideWidth+kernelWidth-inputShape[2])
	}
	top, left := paddingHeight/2, paddingWidth/2
	return []message{
		newIntegersAttribute("kernel_shape", kernelHeight, kernelWidth),
		newIntegersAttribute("strides", strideHeight, strideWidth),
		newIntegersAttribute("pads", top, left, paddingHeight-top, paddingWidth-left),
	}
}

func (c *converter) addResize(op operator, input string) string {
	coordinateMode := "asymmetric"
	if op.options.readByte(resizeAlignCornersField) != 0 {
		coordinateMode = "align_corners"
	} else if op.options.readByte(resizeHalfPixelField) != 0 {
		coordinateMode = "half_pixel"
	}
	sizes := c.addIntegerConstant(convertShape(op.output.shape)...)
	return c.addNode("Resize", []string{input, "", "", sizes},
		newStringAttribute("mode", "linear"), newStringAttribute("coordinate_transformation_mode", coordinateMode))
}

// addPad converts (before, after) pairs in NHWC order to all befores, then all afters, in NCHW order.
func (c *converter) addPad(op operator, input string) string {
	pairs := op.inputs[1].decodeIntegers()
	before := convertShape([]int64{pairs[0], pairs[2], pairs[4], pairs[6]})
	after := convertShape([]int64{pairs[1], pairs[3], pairs[5], pairs[7]})
	return c.addNode("Pad", []string{input, c.addIntegerConstant(append(before, after...)...)})
}

func (c *converter) addActivation(op operator, input string) (string, error) {
	field, hasActivation := activationFieldByCode[op.code]
	if !hasActivation {
		return input, nil
	}
	switch activation := op.options.readByte(field); activation {
	case activationNone:
		return input, nil
	case activationRelu6:
		return c.addNode("Clip", []string{input, c.addFloatConstant(nil, 0), c.addFloatConstant(nil, 6)}), nil
	default:
		return "", fmt.Errorf("unsupported fused activation=%d", activation)
	}
}
