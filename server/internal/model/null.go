package model

// ToNullable turns an optional contract field, which is absent at its zero value, into a nullable column.
func ToNullable[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// FromNullable turns a nullable column into an optional contract field.
func FromNullable[T any](column *T) T {
	if column == nil {
		var zero T
		return zero
	}
	return *column
}
