export { DeleteDataScreen as default } from "../features/deletion/delete-data-screen";
