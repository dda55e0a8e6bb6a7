//go:build !amd64

package nn

import "gonum.org/v1/gonum/blas/blas32"

func multiplyAdd(output, left, right blas32.General) {
	multiplyAddPortable(output, left, right)
}
