package database

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUIDEncoding sends uuid.UUID arguments as their 16 bytes. Otherwise pgx formats each as
// text, builds an error because text is not a binary UUID, and parses the text again.
func registerUUIDEncoding(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.TryWrapEncodePlanFuncs = slices.Insert(slices.Clone(types.TryWrapEncodePlanFuncs), 0, wrapUUID)
	return nil
}

func wrapUUID(value any) (pgtype.WrappedEncodePlanNextSetter, any, bool) {
	if _, isUUID := value.(uuid.UUID); !isUUID {
		return nil, nil, false
	}
	return &uuidEncodePlan{}, pgtype.UUID{Valid: true}, true
}

type uuidEncodePlan struct{ next pgtype.EncodePlan }

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) { p.next = next }

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(pgtype.UUID{Bytes: value.(uuid.UUID), Valid: true}, buffer)
}
