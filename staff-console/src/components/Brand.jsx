export default function Brand() {
  return (
    <div className="flex items-center gap-3">
      <img src={`${import.meta.env.BASE_URL}logo.svg`} alt="" className="size-9" />
      <span className="font-display text-lg font-bold">Pahiya staff</span>
    </div>
  );
}
