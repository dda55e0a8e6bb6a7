package dataset

import (
	"fmt"
	"os"
	"path/filepath"

	"tongzhuo/server/internal/speech"
)

// LoadModels returns, by Clip.Fold, the model under workDirectory that never trained on the clip.
func LoadModels(workDirectory string, stage speech.Stage) (map[int]*speech.Model, error) {
	names := map[int]string{NoFold: "final"}
	for fold := range FoldCount {
		names[fold] = fmt.Sprintf("fold-%d", fold)
	}
	models := map[int]*speech.Model{}
	for fold, name := range names {
		model, err := speech.LoadModel(os.DirFS(filepath.Join(workDirectory, "models", name)), stage)
		if err != nil {
			return nil, fmt.Errorf("load model %s: %w", name, err)
		}
		models[fold] = model
	}
	return models, nil
}
