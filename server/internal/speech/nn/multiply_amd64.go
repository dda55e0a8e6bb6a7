package nn

import (
	"golang.org/x/sys/cpu"
	"gonum.org/v1/gonum/blas/blas32"
)

const (
	tileRowCount    = 4
	tileColumnCount = 16
)

// multiplyAdd adds left × right to output. gonum's float32 kernels use SSE only, so whole tiles
// go through an AVX2 kernel, which is several times faster, and gonum does the edges.
func multiplyAdd(output, left, right blas32.General) {
	if !cpu.X86.HasAVX2 || !cpu.X86.HasFMA {
		multiplyAddPortable(output, left, right)
		return
	}
	rowCount, columnCount := output.Rows-output.Rows%tileRowCount, output.Cols-output.Cols%tileColumnCount
	for row := 0; row < rowCount; row += tileRowCount {
		for column := 0; column < columnCount; column += tileColumnCount {
			multiplyAddTile(&output.Data[row*output.Stride+column], &left.Data[row*left.Stride], &right.Data[column],
				output.Stride, left.Stride, right.Stride, left.Cols)
		}
	}
	if columnCount < output.Cols {
		multiplyAddPortable(
			newView(output.Data[columnCount:], rowCount, output.Cols-columnCount, output.Stride),
			newView(left.Data, rowCount, left.Cols, left.Stride),
			newView(right.Data[columnCount:], right.Rows, output.Cols-columnCount, right.Stride))
	}
	if rowCount < output.Rows {
		multiplyAddPortable(
			newView(output.Data[rowCount*output.Stride:], output.Rows-rowCount, output.Cols, output.Stride),
			newView(left.Data[rowCount*left.Stride:], output.Rows-rowCount, left.Cols, left.Stride),
			right)
	}
}

// multiplyAddTile adds the product of a 4 × depth and a depth × 16 matrix to a 4 × 16 tile.
// Strides count elements, and depth is at least 1.
//
//go:noescape
func multiplyAddTile(output, left, right *float32, outputStride, leftStride, rightStride, depth int)
