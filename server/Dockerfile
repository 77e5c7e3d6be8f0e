# Build from the repository root: docker build -f server/Dockerfile -t mongkon .

# The pose models and ONNX Runtime come from npm packages, at the versions in package-lock.json.
FROM node:20-bookworm-slim AS models
WORKDIR /source
COPY package.json package-lock.json .npmrc ./
RUN npm ci --ignore-scripts
RUN install -D -m 644 -t /models \
    node_modules/@mediapipe/pose/pose_landmark_full.tflite \
    node_modules/@mediapipe/pose/pose_solution_packed_assets.data \
    "node_modules/onnxruntime-node/bin/napi-v6/linux/$(node -p process.arch)/libonnxruntime.so.1"

FROM golang:1.26-bookworm AS build
WORKDIR /source
COPY server/go.mod server/go.sum ./
RUN go mod download
COPY server/ ./
RUN go build -o /mongkon ./cmd/mongkon

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install -y --no-install-recommends ca-certificates ffmpeg \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 mongkon \
    && install -d -o mongkon /var/lib/mongkon
WORKDIR /opt/mongkon
COPY --from=models /models models
COPY server/content content
COPY --from=build /mongkon /usr/local/bin/mongkon
ENV POSE_MODEL_DIRECTORY=/opt/mongkon/models \
    ONNXRUNTIME_LIBRARY_PATH=/opt/mongkon/models/libonnxruntime.so.1
USER mongkon
EXPOSE 8080
ENTRYPOINT ["mongkon"]
CMD ["serve"]
