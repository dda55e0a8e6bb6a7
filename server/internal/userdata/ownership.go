package userdata

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
)

// cascadeQuery lists every ON DELETE CASCADE foreign key between two different tables.
const cascadeQuery = `
	SELECT conrelid::regclass::text AS child, confrelid::regclass::text AS parent,
		(SELECT string_agg(quote_ident(attname), ', ' ORDER BY array_position(conkey, attnum))
			FROM pg_attribute WHERE attrelid = conrelid AND attnum = ANY (conkey)) AS child_columns,
		(SELECT string_agg(quote_ident(attname), ', ' ORDER BY array_position(confkey, attnum))
			FROM pg_attribute WHERE attrelid = confrelid AND attnum = ANY (confkey)) AS parent_columns
	FROM pg_constraint WHERE contype = 'f' AND confdeltype = 'c' AND conrelid <> confrelid`

type cascade struct{ Child, Parent, ChildColumns, ParentColumns string }

// ListOwnedRowQueries maps each table that cascades from users to a query for the rows that are
// deleted with the user @user. It reads the schema, so a new table needs no change here.
func ListOwnedRowQueries(db *gorm.DB) (map[string]string, error) {
	var cascades []cascade
	if err := db.Raw(cascadeQuery).Find(&cascades).Error; err != nil {
		return nil, fmt.Errorf("list foreign keys: %w", err)
	}
	queries := map[string]string{"users": buildOwnedRowQuery("users", cascades)}
	for _, key := range cascades {
		if query := buildOwnedRowQuery(key.Child, cascades); query != "" {
			queries[key.Child] = query
		}
	}
	return queries, nil
}

// buildOwnedRowQuery returns "" if no chain of cascades leads from users to table.
func buildOwnedRowQuery(table string, cascades []cascade) string {
	if table == "users" {
		return "SELECT * FROM users WHERE id = @user"
	}
	// Leaving out this table's own keys ends the recursion if the keys form a cycle.
	otherCascades := slices.DeleteFunc(slices.Clone(cascades), func(key cascade) bool { return key.Child == table })
	var branches []string
	for _, key := range cascades {
		if key.Child != table {
			continue
		}
		if parentQuery := buildOwnedRowQuery(key.Parent, otherCascades); parentQuery != "" {
			branches = append(branches, fmt.Sprintf("SELECT * FROM %s WHERE (%s) IN (SELECT %s FROM (%s) AS parent)",
				table, key.ChildColumns, key.ParentColumns, parentQuery))
		}
	}
	return strings.Join(branches, " UNION ")
}
