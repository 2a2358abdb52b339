import {
  type ApiRequest,
  type ApiResponse,
  createErrorResponse,
  createJsonResponse,
  type DriveFile,
  selectFileFields,
} from "./driveProtocol";

/** Drive may return fewer files than `pageSize` asks for. */
const MAX_PAGE_SIZE = 2;

/** `files.list`, `files.get` and `files.delete`, for a token with only the `drive.appdata` scope. */
export function createFileHandlers(files: Map<string, DriveFile>) {
  function createFileHandler(handleRequest: (file: DriveFile, request: ApiRequest) => ApiResponse) {
    return (request: ApiRequest) => {
      const file = files.get(request.url.pathname.replace("/drive/v3/files/", ""));
      return file ? handleRequest(file, request) : createErrorResponse(404, "notFound");
    };
  }

  return {
    list({ url: { searchParams } }: ApiRequest): ApiResponse {
      if (searchParams.get("spaces") !== "appDataFolder") {
        return createErrorResponse(403, "insufficientScopes");
      }
      const fields = searchParams.get("fields");
      const startIndex = Number(searchParams.get("pageToken") ?? 0);
      const endIndex = startIndex + MAX_PAGE_SIZE;
      const pageFiles = [...files.values()].slice(startIndex, endIndex);
      const hasNextPageToken = endIndex < files.size && fields?.includes("nextPageToken");
      return createJsonResponse({
        files: pageFiles.map((file) => selectFileFields(file, fields)),
        nextPageToken: hasNextPageToken ? String(endIndex) : undefined,
      });
    },
    getMetadata: createFileHandler((file, { url }) =>
      createJsonResponse(selectFileFields(file, url.searchParams.get("fields"))),
    ),
    download: createFileHandler(({ content }, { headers }) => {
      const range = headers.range?.match(/^bytes=(\d+)-(\d+)$/);
      if (!range) return { status: 200, body: content };
      return { status: 206, body: content.subarray(Number(range[1]), Number(range[2]) + 1) };
    }),
    delete: createFileHandler((file) => {
      files.delete(file.id);
      return { status: 204 };
    }),
  };
}
