package nn

import (
	"gonum.org/v1/gonum/blas"
	"gonum.org/v1/gonum/blas/blas32"
)

func newView(values []float32, rowCount, columnCount, stride int) blas32.General {
	return blas32.General{Rows: rowCount, Cols: columnCount, Stride: stride, Data: values}
}

// multiplyAddPortable adds left × right to output on any processor.
func multiplyAddPortable(output, left, right blas32.General) {
	blas32.Gemm(blas.NoTrans, blas.NoTrans, 1, left, right, 1, output)
}
