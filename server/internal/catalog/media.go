package catalog

import (
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"

	"github.com/gabriel-vasile/mimetype"

	"mongkon/server/internal/storage"
)

var contentTypesByExtension = map[string]string{
	".json": "application/json",
	".mp4":  "video/mp4",
	".webp": "image/webp",
}

// MediaFile is a file of the content directory. Key is derived from its bytes.
type MediaFile struct {
	Path        string
	Key         string
	ContentType string
}

// readMediaFile hashes the file at path and checks that its bytes match its extension.
func readMediaFile(path string) (MediaFile, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return MediaFile{}, err
	}
	extension := filepath.Ext(path)
	contentType := contentTypesByExtension[extension]
	if detectedType := mimetype.Detect(data); !detectedType.Is(contentType) {
		return MediaFile{}, fmt.Errorf("%s: expected %s, detected %s", path, contentType, detectedType)
	}
	key := fmt.Sprintf("%s%x%s", storage.PublicPrefix, sha256.Sum256(data), extension)
	return MediaFile{Path: path, Key: key, ContentType: contentType}, nil
}
