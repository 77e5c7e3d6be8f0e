package tflite

import (
	flatbuffers "github.com/google/flatbuffers/go"
)

// table reads the fields of a FlatBuffers table by their index in the TFLite schema.
// An absent field reads as its zero value.
type table struct {
	flatbuffers.Table
}

func newRootTable(data []byte) table {
	return table{flatbuffers.Table{Bytes: data, Pos: flatbuffers.GetUOffsetT(data)}}
}

func calculateSlot(field int) flatbuffers.VOffsetT {
	return flatbuffers.VOffsetT((flatbuffers.VtableMetadataFields + field) * flatbuffers.SizeVOffsetT)
}

func (t table) findOffset(field int) flatbuffers.UOffsetT {
	return flatbuffers.UOffsetT(t.Offset(calculateSlot(field)))
}

func (t table) hasField(field int) bool {
	return t.findOffset(field) != 0
}

func (t table) readByte(field int) byte {
	return t.GetByteSlot(calculateSlot(field), 0)
}

func (t table) readInteger(field int) int64 {
	return int64(t.GetInt32Slot(calculateSlot(field), 0))
}

func (t table) readBytes(field int) []byte {
	if !t.hasField(field) {
		return nil
	}
	return t.ByteVector(t.Pos + t.findOffset(field))
}

func (t table) readTable(field int) table {
	return t.readTableAt(t.Pos + t.findOffset(field))
}

func (t table) readTableAt(position flatbuffers.UOffsetT) table {
	return table{flatbuffers.Table{Bytes: t.Bytes, Pos: t.Indirect(position)}}
}

func (t table) readTables(field int) []table {
	return readVector(t, field, flatbuffers.SizeUOffsetT, t.readTableAt)
}

// readIntegers reads a vector of uint8, uint16 or int32, for an elementSize of 1, 2 or 4 bytes.
func (t table) readIntegers(field, elementSize int) []int64 {
	return readVector(t, field, elementSize, func(position flatbuffers.UOffsetT) int64 {
		switch elementSize {
		case flatbuffers.SizeUint8:
			return int64(t.GetUint8(position))
		case flatbuffers.SizeUint16:
			return int64(t.GetUint16(position))
		default:
			return int64(t.GetInt32(position))
		}
	})
}

func readVector[Element any](t table, field, elementSize int, readElement func(flatbuffers.UOffsetT) Element) []Element {
	if !t.hasField(field) {
		return nil
	}
	offset := t.findOffset(field)
	start := t.Vector(offset)
	elements := make([]Element, t.VectorLen(offset))
	for index := range elements {
		elements[index] = readElement(start + flatbuffers.UOffsetT(index*elementSize))
	}
	return elements
}
