import { queryOptions } from "@tanstack/react-query";
import { api, getResponseData } from "../../api/client.ts";

export const staffQuery = queryOptions({
  queryKey: ["staff"],
  queryFn: async () => (await getResponseData(api.GET("/portal/api/staff"))).items,
});
