#include "textflag.h"

// Each row of the tile lives in two registers, low and high.
#define LOAD_ROW(address, low, high) \
	VMOVUPS (address), low; \
	VMOVUPS 32(address), high; \
	ADDQ    R8, address

#define STORE_ROW(address, low, high) \
	VMOVUPS low, (address); \
	VMOVUPS high, 32(address); \
	ADDQ    R8, address

// Adds element × (Y8, Y9) to a row.
#define ACCUMULATE_ROW(element, low, high) \
	VBROADCASTSS element, Y10; \
	VFMADD231PS  Y8, Y10, low; \
	VFMADD231PS  Y9, Y10, high

// func multiplyAddTile(output, left, right *float32, outputStride, leftStride, rightStride, depth int)
TEXT ·multiplyAddTile(SB), NOSPLIT, $0-56
	MOVQ output+0(FP), DI
	MOVQ left+8(FP), SI
	MOVQ right+16(FP), BX
	MOVQ outputStride+24(FP), R8
	MOVQ leftStride+32(FP), R9
	MOVQ rightStride+40(FP), R10
	MOVQ depth+48(FP), CX

	// Convert the strides to bytes. R11 is the offset of the fourth row of left.
	SHLQ $2, R8
	SHLQ $2, R9
	SHLQ $2, R10
	LEAQ (R9)(R9*2), R11

	MOVQ DI, AX
	LOAD_ROW(AX, Y0, Y1)
	LOAD_ROW(AX, Y2, Y3)
	LOAD_ROW(AX, Y4, Y5)
	LOAD_ROW(AX, Y6, Y7)

loop:
	VMOVUPS (BX), Y8
	VMOVUPS 32(BX), Y9
	ACCUMULATE_ROW((SI), Y0, Y1)
	ACCUMULATE_ROW((SI)(R9*1), Y2, Y3)
	ACCUMULATE_ROW((SI)(R9*2), Y4, Y5)
	ACCUMULATE_ROW((SI)(R11*1), Y6, Y7)
	ADDQ    $4, SI
	ADDQ    R10, BX
	DECQ    CX
	JNZ     loop

	STORE_ROW(DI, Y0, Y1)
	STORE_ROW(DI, Y2, Y3)
	STORE_ROW(DI, Y4, Y5)
	STORE_ROW(DI, Y6, Y7)
	VZEROUPPER
	RET
