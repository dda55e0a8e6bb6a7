FROM golang:1.27.3 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /output/tongzhuo-server ./cmd/server \
    && mkdir /output/files

# The binary embeds the migrations, prompts, dictionary, speech model and time zones.
FROM scratch
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /output/tongzhuo-server /tongzhuo-server
COPY --from=build --chown=65532:65532 /output/files /files
# An account export is assembled in the temporary directory.
COPY --from=build --chown=65532:65532 /output/files /tmp
USER 65532:65532
ENV FILE_DIRECTORY=/files
VOLUME /files
EXPOSE 8080
ENTRYPOINT ["/tongzhuo-server"]
